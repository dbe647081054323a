import { skipToken } from '@reduxjs/toolkit/query';
import { useFindFlatItemQuery } from '../../store/flatItemsApi';
import QueryView from '../shared/QueryView';
import FlatItemForm from './FlatItemForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function FlatItemEditScreen({
  route,
}: ScreenProps<'FlatItemEdit'>) {
  const { projectId, flatItemId } = route.params;
  const query = useFindFlatItemQuery(flatItemId ?? skipToken);

  if (!flatItemId) {
    return <FlatItemForm projectId={projectId} item={null} invoice={null} />;
  }
  return (
    <QueryView query={query} screen={{ variant: 'modal', title: 'Edit item' }}>
      {row => <FlatItemForm projectId={projectId} {...row} />}
    </QueryView>
  );
}
