import { useListClientsQuery } from '../../store/clientsApi';
import { useStartInvoiceDraftQuery } from '../../store/invoicesApi';
import { useListProjectsQuery } from '../../store/projectsApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import BuilderForm from './builder/BuilderForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function InvoiceBuilderScreen({
  route: { params },
}: ScreenProps<'InvoiceBuilder'>) {
  const draftQuery = useLastFound(useStartInvoiceDraftQuery(params));
  const clientsQuery = useListClientsQuery();
  const projectsQuery = useListProjectsQuery();
  const title = params.invoiceId ? 'Edit invoice' : 'New invoice';
  const sourceInvoiceId = params.invoiceId ?? params.voidInvoiceId;
  const screen = { variant: 'pushed', title } as const;

  return (
    <QueryView query={clientsQuery} screen={screen}>
      {clients => (
        <QueryView query={projectsQuery} screen={screen}>
          {projects => (
            <QueryView query={draftQuery} screen={screen}>
              {draft => (
                <BuilderForm
                  key={sourceInvoiceId ?? draft.projectId}
                  preselectedIds={sourceInvoiceId ? draft.recordIds : null}
                  {...{ title, draft, clients, projects }}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
