import { useState } from 'react';
import ActionRow from '../../../components/ActionRow';
import Card from '../../../components/Card';
import OptionRow from '../../../components/OptionRow';
import Section from '../../../components/Section';
import { useFormatter } from '../../../context/useFormatter';
import { describeBillableItem } from '../../../data/invoices/describeBillableItem';
import { sumAmounts } from '../../../data/money/arithmetic';
import WaiveAdjustmentRow from './WaiveAdjustmentRow';
import type { SelectableItem } from '../../../data/invoices/forms/selection';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

type Props = {
  title: string;
  footnote?: string;
  items: SelectableItem[];
  onToggle: (ids: string[]) => void;
};

export default function BillableSection({
  title,
  footnote,
  items,
  onToggle,
}: Props) {
  const formatter = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const selectedItems = items.filter(item => item.isSelected);
  const isAllSelected = selectedItems.length === items.length;
  const label = isAllSelected ? 'Select none' : 'Select all';

  const handleToggleAll = (): void =>
    onToggle(
      items.filter(it => it.isSelected === isAllSelected).map(it => it.id),
    );

  return (
    <Section
      title={`${title} · ${formatter.formatAmount(sumAmounts(selectedItems))}`}
      footnote={footnote}
      action={{
        label,
        accessibilityLabel: `${label} in ${title}`,
        onPress: handleToggleAll,
      }}
    >
      <Card>
        {items
          .slice(0, rowCount)
          .flatMap(item => [
            <OptionRow
              key={item.id}
              variant="checkbox"
              {...describeBillableItem(formatter, item)}
              value={formatter.formatAmount(item.amount)}
              isSelected={item.isSelected}
              onPress={() => onToggle([item.id])}
            />,
            item.kind === 'adjustment' && !item.isSelected && (
              <WaiveAdjustmentRow key={`${item.id}:waiver`} item={item} />
            ),
          ])}
        {items.length > rowCount && (
          <ActionRow
            label={`Show more (${selectedItems.length} of ${items.length} selected)`}
            isCentered
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </Card>
    </Section>
  );
}
