import { skipToken } from '@reduxjs/toolkit/query/react';
import { useServices } from '../../context/useServices';
import { toEntryValues } from '../../data/time/entryForm';
import {
  useFindEntryRowQuery,
  useGetEntryDraftQuery,
} from '../../store/entriesApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import { useRecordId } from '../shared/useRecordId';
import BilledEntryView from './BilledEntryView';
import EntryForm from './EntryForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function EntryEditScreen({ route }: ScreenProps<'EntryEdit'>) {
  const { entryId, ...request } = route.params;
  const { clock } = useServices();
  const newId = useRecordId();
  const rowQuery = useLastFound(useFindEntryRowQuery(entryId ?? skipToken));
  const draftQuery = useGetEntryDraftQuery(entryId ? skipToken : request);

  if (!entryId) {
    const source = request.templateId ? 'template' : 'manual';
    return (
      <QueryView
        query={draftQuery}
        screen={{ variant: 'modal', title: 'New entry' }}
      >
        {values => (
          <EntryForm
            base={{ id: newId, source, imported: null }}
            initialValues={values}
          />
        )}
      </QueryView>
    );
  }
  return (
    <QueryView query={rowQuery} screen={{ variant: 'modal', title: 'Entry' }}>
      {({ entry, lines, invoice, unbilledAdjustment }) =>
        invoice ? (
          <BilledEntryView
            entry={entry}
            lines={lines}
            invoice={invoice}
            unbilledAdjustment={unbilledAdjustment}
          />
        ) : (
          <EntryForm
            key={entry.id}
            base={entry}
            storedEntry={entry}
            initialValues={toEntryValues(entry, clock.getUtcOffset)}
          />
        )
      }
    </QueryView>
  );
}
