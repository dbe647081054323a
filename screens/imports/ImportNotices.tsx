import Banner from '../../components/Banner';
import { useTransferTexts } from '../transfer/useTransferTexts';

import type { ImportSummary } from '../../data/imports/importPlan';

type Props = { summary: ImportSummary };

export default function ImportNotices({ summary }: Props) {
  const { formatCount } = useTransferTexts();
  const {
    refusals,
    unpricedCount,
    untimedCount,
    personCount,
    overlapCount,
    range,
  } = summary;

  return (
    <>
      {refusals.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(refusals.length, 'row')} can’t be imported`}
          message="See why below. You can fix the file and import it again: nothing is added twice."
        />
      )}
      {unpricedCount > 0 && (
        <Banner
          tone="warning"
          title={`No amount for ${formatCount(unpricedCount, 'entry', 'entries')}`}
          message="Those hours earn nothing, also on an invoice. To price them, go back and give a rate."
        />
      )}
      {overlapCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(overlapCount, 'entry overlaps', 'entries overlap')} hours you already have`}
          message="If it’s the same work, it would count twice. Export only the dates that are missing here."
        />
      )}
      {personCount > 1 && range && (
        <Banner
          tone="warning"
          title={`This file has the time of ${personCount} people`}
          message="All of it is added as yours. To import only your own, filter the report and export it again."
        />
      )}
      {untimedCount > 0 && (
        <Banner
          tone="info"
          title={`No start time for ${formatCount(untimedCount, 'entry', 'entries')}`}
          message="They’re placed one after another on their date, usually from 9 in the morning."
        />
      )}
    </>
  );
}
