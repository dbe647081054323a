import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import { useServices } from '../../../context/useServices';
import { useGetInvoiceDocumentQuery } from '../../../store/invoicesApi';
import QueryView from '../../shared/QueryView';
import { useSendInvoice } from '../useSendInvoice';
import PreviewWarning from './PreviewWarning';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail };

export default function InvoicePreview({ detail }: Props) {
  const navigation = useNavigation();
  const { DocumentPreview } = useServices();
  const { id: invoiceId, number } = detail.invoice;
  const { status } = detail.state;
  const query = useGetInvoiceDocumentQuery(invoiceId);
  const { email, share, markAsSent, isRunning } = useSendInvoice(detail, () =>
    navigation.dispatch(StackActions.popTo('InvoiceDetail', { invoiceId })),
  );
  const edit = {
    label: 'Edit',
    onPress: () => navigation.navigate('InvoiceBuilder', { invoiceId }),
  };

  return (
    <Screen
      variant="pushed"
      title={`Invoice ${number}`}
      body="fixed"
      textAction={status === 'draft' ? edit : undefined}
      footer={
        <Stack gap="sm">
          <PreviewWarning
            detail={detail}
            missingImageCount={query.data?.missingImageCount ?? 0}
          />
          <Columns gap="sm">
            <Button
              label="Share"
              icon="share"
              variant="secondary"
              isDisabled={isRunning}
              onPress={share}
            />
            {status !== 'void' && (
              <Button
                label={status === 'draft' ? 'Send' : 'Send again'}
                icon="send"
                isLoading={isRunning}
                onPress={email}
              />
            )}
          </Columns>
          {status === 'draft' && (
            <Button
              label="Mark as sent"
              variant="plain"
              isCompact
              isDisabled={isRunning}
              onPress={markAsSent}
            />
          )}
        </Stack>
      }
    >
      <QueryView query={query}>
        {({ document }) => <DocumentPreview document={document} />}
      </QueryView>
    </Screen>
  );
}
