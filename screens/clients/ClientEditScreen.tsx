import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFindClientQuery } from '../../store/clientsApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import ClientForm from './ClientForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function ClientEditScreen({ route }: ScreenProps<'ClientEdit'>) {
  const { clientId } = route.params;
  const query = useLastFound(useFindClientQuery(clientId ?? skipToken));

  if (!clientId) {
    return <ClientForm client={null} />;
  }
  return (
    <QueryView
      query={query}
      screen={{ variant: 'modal', title: 'Edit client' }}
    >
      {client => <ClientForm client={client} />}
    </QueryView>
  );
}
