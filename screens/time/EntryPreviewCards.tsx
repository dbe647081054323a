import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useFormatter } from '../../context/useFormatter';
import { getErrorText } from '../../data/errors/getErrorText';
import { formatCount } from '../../data/format/text';
import { formatShift, preventWrapInTimes } from '../../data/time/shiftTexts';
import { usePreviewEntryQuery } from '../../store/entriesApi';
import EntryPayCard from './EntryPayCard';
import type { Formatter } from '../../data/format/createFormatter';
import type { EntryEdit, Overlap } from '../../models/entryPreview';

function describeOverlaps(
  formatter: Formatter,
  { projectName, shift, isRunning }: Overlap,
  otherCount: number,
): string {
  const name = projectName ?? 'another project';
  const first = isRunning
    ? `the timer on ${name}`
    : `${name}, ${preventWrapInTimes(formatShift(formatter, shift))}`;
  const others =
    otherCount > 0
      ? `, and ${formatCount(otherCount, 'other entry', 'other entries')}`
      : '';
  return `Overlaps ${first}${others}.`;
}

type Props = { edit: EntryEdit; isValid: boolean };

/** The pay of the entry being edited, and the warning when it overlaps another. */
export default function EntryPreviewCards({ edit, isValid }: Props) {
  const formatter = useFormatter();
  const { data: preview, error } = usePreviewEntryQuery(edit, {
    skip: !isValid,
  });

  if (!isValid || error || !preview) {
    return (
      <Card isPadded>
        <Text variant="amount" color="muted">
          –
        </Text>
        <Text variant="secondary" color="muted">
          {!isValid && 'Correct the times below to see hours and pay.'}
          {isValid && !!error && getErrorText(error)}
        </Text>
      </Card>
    );
  }
  const [overlap, ...otherOverlaps] = preview.overlaps;
  return (
    <>
      <EntryPayCard
        entry={preview.entry}
        lines={preview.lines}
        dayType={preview.dayType}
      />
      {overlap && (
        <Banner
          tone="warning"
          title={describeOverlaps(formatter, overlap, otherOverlaps.length)}
          message="You can still save it."
        />
      )}
    </>
  );
}
