import { StackActions, useNavigation } from '@react-navigation/native';
import AmountRow from '../../../components/AmountRow';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import { useFormatter } from '../../../context/useFormatter';
import { toInvoiceDraft } from '../../../data/invoices/forms/builderForm';
import { toggleIds } from '../../../data/invoices/forms/selection';
import { useSaveInvoiceDraftMutation } from '../../../store/invoicesApi';
import QueryView from '../../shared/QueryView';
import { useAction } from '../../shared/useAction';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import TotalRows from '../TotalRows';
import BillableSections from './BillableSections';
import ClientChooser from './ClientChooser';
import CustomLineSection from './CustomLineSection';
import DetailSection from './DetailSection';
import PerDiemSection from './PerDiemSection';
import ScopeCard from './ScopeCard';
import { useBuilderForm } from './useBuilderForm';
import type { ClientOption } from './ClientChooser';
import type { InvoiceDraft } from '../../../models/invoiceDraft';
import type { Project } from '../../../models/records/project';

const AS_EDIT = { shouldDirty: true };

type Props = {
  title: string;
  draft: InvoiceDraft;
  /** `null` selects everything unbilled. */
  preselectedIds: string[] | null;
  clients: ClientOption[];
  projects: Project[];
};

export default function BuilderForm({
  title,
  draft,
  preselectedIds,
  clients,
  projects,
}: Props) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { form, values, itemsQuery, items, recordIds, perDiemPrices, totals } =
    useBuilderForm(draft, projects, preselectedIds);
  const { control, formState, setValue } = form;
  const [saveInvoiceDraft] = useSaveInvoiceDraftMutation();
  const { run, isRunning } = useAction();
  const { leave } = useDiscardGuard(formState.isDirty);

  const handleClientChange = (client: ClientOption): void => {
    const options = values.clientId === '' ? undefined : AS_EDIT;
    setValue('clientId', client.id, options);
    setValue('projectId', null, options);
    setValue('termsDays', String(client.defaultTermsDays), options);
  };

  const saveAndOpen = (routeName: 'InvoicePreview' | 'InvoiceDetail') =>
    form.handleSubmit(result => {
      const edited = toInvoiceDraft(result, { ...draft, recordIds });
      return run(() => saveInvoiceDraft(edited).unwrap(), {
        errorTitle: 'Couldn’t save the invoice',
        onSuccess: invoiceId =>
          leave(() =>
            navigation.dispatch(StackActions.popTo(routeName, { invoiceId })),
          ),
      });
    });

  if (values.clientId === '') {
    return (
      <Screen variant="pushed" title={title}>
        <ClientChooser clients={clients} onChoose={handleClientChange} />
      </Screen>
    );
  }
  const isLoaded = itemsQuery.currentData !== undefined;
  return (
    <Screen
      variant="pushed"
      title={title}
      textAction={{
        label: 'Save',
        isDisabled: !isLoaded,
        onPress: saveAndOpen('InvoiceDetail'),
      }}
      footer={
        <Stack gap="sm">
          <AmountRow label="Total" value={formatAmount(totals.total)} isTotal />
          <Button
            label="Preview"
            isLoading={isRunning}
            isDisabled={!isLoaded}
            onPress={saveAndOpen('InvoicePreview')}
          />
        </Stack>
      }
    >
      <ScopeCard
        {...{ control, values, clients, projects }}
        onClientChange={handleClientChange}
      />
      <QueryView query={itemsQuery}>
        {allItems => (
          <BillableSections
            clientId={values.clientId}
            projectId={values.projectId}
            items={items}
            hiddenCount={allItems.length - items.length}
            onToggle={ids =>
              setValue('toggledIds', toggleIds(values.toggledIds, ids), AS_EDIT)
            }
          />
        )}
      </QueryView>
      <PerDiemSection {...{ form, values }} prices={perDiemPrices} />
      <CustomLineSection control={control} />
      <DetailSection {...{ form, values }} />
      {totals.discount + totals.salesTax !== 0 && (
        <Card isPadded>
          <TotalRows content={totals} />
        </Card>
      )}
    </Screen>
  );
}
