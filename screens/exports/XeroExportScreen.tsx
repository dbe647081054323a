import { useGetXeroOptionsQuery } from '../../store/transferApi';
import QueryView from '../shared/QueryView';
import XeroExportForm from './XeroExportForm';

import type { ScreenProps } from '../../models/routes/routes';

export default function XeroExportScreen({ route }: ScreenProps<'XeroExport'>) {
  return (
    <QueryView
      query={useGetXeroOptionsQuery()}
      screen={{ variant: 'pushed', title: 'Xero invoices' }}
    >
      {options => <XeroExportForm scope={route.params} options={options} />}
    </QueryView>
  );
}
