import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { formatCount } from '../../../data/format/text';
import { spacing } from '../../../styles/metrics';
import { groupBy } from '../../../utils/collections';
import ReviewBanner from '../../time/ReviewBanner';
import BillableSection from './BillableSection';
import EntryWarnings from './EntryWarnings';
import type { SelectableItem } from '../../../data/invoices/forms/selection';

const styles = StyleSheet.create({
  project: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});

const SECTION_TITLES: Record<SelectableItem['kind'], string> = {
  entry: 'Time',
  adjustment: 'Still owed',
  flatItem: 'Flat-rate items',
  expense: 'Expenses',
  trip: 'Mileage',
};

const ADJUSTMENT_FOOTNOTE =
  'Other hours raised the pay for these days after you invoiced them.';

type Props = {
  clientId: string;
  projectId: string | null;
  items: SelectableItem[];
  /** The unbilled records outside the chosen dates. */
  hiddenCount: number;
  onToggle: (ids: string[]) => void;
};

export default function BillableSections({
  clientId,
  projectId,
  items,
  hiddenCount,
  onToggle,
}: Props) {
  const itemsByProject = groupBy(items, item => item.projectId);

  return (
    <>
      <ReviewBanner {...(projectId ? { projectId } : { clientId })} />
      <EntryWarnings items={items} />
      {hiddenCount > 0 && (
        <Banner
          tone="info"
          title={`${formatCount(hiddenCount, 'unbilled record')} outside these dates`}
          message="Left for a later invoice."
        />
      )}
      {items.length + hiddenCount === 0 && (
        <Banner
          tone="info"
          title="No unbilled work here"
          message="Choose another project, or add a line of your own below."
        />
      )}
      {[...itemsByProject].map(([id, projectItems]) => (
        <Stack key={id} gap="xs">
          {itemsByProject.size > 1 && (
            <Text role="heading" variant="cardTitle" style={styles.project}>
              {projectItems[0]?.projectName}
            </Text>
          )}
          {[...groupBy(projectItems, it => it.kind)].map(
            ([kind, kindItems]) => (
              <BillableSection
                key={kind}
                title={SECTION_TITLES[kind]}
                footnote={
                  kind === 'adjustment' ? ADJUSTMENT_FOOTNOTE : undefined
                }
                items={kindItems}
                onToggle={onToggle}
              />
            ),
          )}
        </Stack>
      ))}
    </>
  );
}
