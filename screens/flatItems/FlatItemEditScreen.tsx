import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFindFlatItemQuery } from '../../store/flatItemsApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import FlatItemForm from './FlatItemForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function FlatItemEditScreen({
  route,
}: ScreenProps<'FlatItemEdit'>) {
  const { projectId, flatItemId } = route.params;
  const query = useLastFound(useFindFlatItemQuery(flatItemId ?? skipToken));

  if (!flatItemId) {
    return <FlatItemForm projectId={projectId} item={null} invoice={null} />;
  }
  return (
    <QueryView
      query={query}
      screen={{ variant: 'modal', title: 'Flat-rate item' }}
    >
      {({ record, invoice }) => (
        // The key drops unsaved edits when another device bills the item.
        <FlatItemForm
          key={invoice?.id}
          projectId={projectId}
          item={record}
          invoice={invoice}
        />
      )}
    </QueryView>
  );
}
