import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFindTaxRecordQuery } from '../../store/taxApi';
import QueryView from '../shared/QueryView';
import TaxRecordForm from './TaxRecordForm';
import { useLastFound } from '../shared/useLastFound';
import type { ScreenProps } from '../../models/routes/routes';

export default function TaxRecordEditScreen({
  route,
}: ScreenProps<'TaxRecordEdit'>) {
  const { taxRecordId, ...draft } = route.params;
  const query = useLastFound(useFindTaxRecordQuery(taxRecordId ?? skipToken));

  if (!taxRecordId) {
    return <TaxRecordForm record={draft} />;
  }
  return (
    <QueryView query={query} screen={{ variant: 'modal', title: 'Tax record' }}>
      {record => <TaxRecordForm record={record} />}
    </QueryView>
  );
}
