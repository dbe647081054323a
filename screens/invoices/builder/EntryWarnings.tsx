import { useNavigation } from '@react-navigation/native';
import Banner from '../../../components/Banner';
import { useFormatter } from '../../../context/useFormatter';
import { formatCount } from '../../../data/format/text';
import { DAY_TYPE_LABELS } from '../../../data/pay/labels';
import type { SelectableItem } from '../../../data/invoices/forms/selection';

type Props = { items: SelectableItem[] };

/** What is worth checking in the selected entries. Each warning opens its first entry. */
export default function EntryWarnings({ items }: Props) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const entries = items
    .filter(item => item.kind === 'entry')
    .filter(entry => entry.isSelected);
  const overlaps = entries.filter(entry => entry.hasOverlap);
  const [firstOverlap] = overlaps;
  const suggested = entries.find(entry => entry.suggestedDayType);
  const createOpenAction = ({ id, projectId }: SelectableItem) => ({
    label: 'Open',
    onPress: () => navigation.navigate('EntryEdit', { projectId, entryId: id }),
  });

  return (
    <>
      {firstOverlap && (
        <Banner
          tone="warning"
          title={`${formatCount(overlaps.length, 'entry overlaps', 'entries overlap')} another`}
          message="Check that you aren’t billing the same time twice."
          action={createOpenAction(firstOverlap)}
        />
      )}
      {suggested?.suggestedDayType && (
        <Banner
          tone="warning"
          title={`${formatDate(suggested.date, 'weekdayMonthDay')} looks like a ${DAY_TYPE_LABELS[suggested.suggestedDayType].toLowerCase()}`}
          message="It’s billed as a normal day unless you set its day type."
          action={createOpenAction(suggested)}
        />
      )}
    </>
  );
}
