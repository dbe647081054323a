import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import RowFrame from '../../components/RowFrame';
import Stack from '../../components/Stack';
import SwipeableRow from '../../components/SwipeableRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { formatDuration } from '../../data/format/text';
import { sumAmounts } from '../../data/money/arithmetic';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { isPaidWork } from '../../data/pay/listBreakdownRows';
import { formatShift } from '../../data/time/shiftTexts';
import { size } from '../../styles/metrics';
import EntrySummary from './EntrySummary';
import { listEntryTags } from './listEntryTags';
import type { EntryRow } from '../../models/entryRow';
import type { Project } from '../../models/records/project';
import type { DayType } from '../../models/records/workDay';

const styles = StyleSheet.create({
  date: { minWidth: size.dateColumn, alignItems: 'center' },
});

type Props = {
  row: EntryRow;
  project: Project | undefined;
  /** Set when the section's header already names the invoice. */
  isInvoiceHidden?: boolean;
  suggestedDayType?: DayType | null;
  onDelete: (entryId: string) => void;
};

export default function EntryListRow({
  row,
  project,
  isInvoiceHidden = false,
  suggestedDayType = null,
  onDelete,
}: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { entry, lines, invoice } = row;
  const { workDate } = entry.shift;
  const times = formatShift(formatter, entry.shift);
  const duration = formatDuration(getPaidMinutes(entry));
  const amount = isPaidWork(lines)
    ? formatter.formatAmount(sumAmounts(lines))
    : null;
  const tags = listEntryTags(
    isInvoiceHidden ? { ...row, invoice: null } : row,
    project,
    suggestedDayType,
  );
  const deleteAction = {
    label: 'Delete',
    icon: 'trash-2',
    isDestructive: true,
    onPress: () => onDelete(entry.id),
  } as const;

  return (
    // The key closes an open swipe when the list reuses the cell.
    <SwipeableRow key={entry.id} actions={invoice ? [] : [deleteAction]}>
      <RowFrame
        pressable={{
          accessibilityLabel: `${formatter.formatDate(workDate, 'weekdayMonthDay')}, ${times}`,
          'aria-valuetext': [amount, duration, ...tags.map(tag => tag.label)]
            .filter(Boolean)
            .join(', '),
          onPress: () =>
            navigation.navigate('EntryEdit', {
              projectId: entry.projectId,
              entryId: entry.id,
            }),
        }}
      >
        <View style={styles.date}>
          <Text variant="caption" color="muted">
            {formatter.formatDate(workDate, 'weekday')}
          </Text>
          <Text variant="cardTitle">{Number(workDate.slice(8))}</Text>
        </View>
        <Stack gap="sm" isFlexible>
          <EntrySummary
            times={times}
            duration={duration}
            amount={amount}
            lines={lines}
          />
          {!!entry.notes && (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {entry.notes}
            </Text>
          )}
          {tags.length > 0 && (
            <Stack direction="row" gap="xs" isWrapping>
              {tags.map(tag => (
                <Tag key={tag.label} {...tag} />
              ))}
            </Stack>
          )}
        </Stack>
      </RowFrame>
    </SwipeableRow>
  );
}
