import { useListClientsQuery } from '../../store/clientsApi';
import { useStartInvoiceDraftQuery } from '../../store/invoicesApi';
import { useListProjectsQuery } from '../../store/projectsApi';
import QueryView from '../shared/QueryView';
import BuilderForm from './builder/BuilderForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function InvoiceBuilderScreen({
  route: { params },
}: ScreenProps<'InvoiceBuilder'>) {
  const draftQuery = useStartInvoiceDraftQuery(params);
  const clientsQuery = useListClientsQuery();
  const projectsQuery = useListProjectsQuery();
  const title = params.invoiceId ? 'Edit invoice' : 'New invoice';
  const screen = { variant: 'pushed', title } as const;

  return (
    <QueryView query={clientsQuery} screen={screen}>
      {clients => (
        <QueryView query={projectsQuery} screen={screen}>
          {projects => (
            <QueryView query={draftQuery} screen={screen}>
              {draft => (
                <BuilderForm {...{ title, draft, clients, projects }} />
              )}
            </QueryView>
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
