import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import { useServices } from '../../../context/useServices';
import { useGetInvoiceDocumentQuery } from '../../../store/invoicesApi';
import QueryView from '../../shared/QueryView';
import BusinessNameSheet from '../BusinessNameSheet';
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
  const { email, share, markAsSent, isRunning, nameSheetProps } =
    useSendInvoice(detail, () =>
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
      actions={
        status === 'void'
          ? []
          : [{ label: 'Share', icon: 'share', onPress: share }]
      }
      textAction={status === 'draft' ? edit : undefined}
      footer={
        <Stack gap="sm">
          <PreviewWarning
            detail={detail}
            missingImageCount={query.data?.missingImageCount ?? 0}
          />
          {status === 'void' ? (
            <Button
              label="Share PDF"
              icon="share"
              variant="secondary"
              onPress={share}
            />
          ) : (
            <Button
              label={status === 'draft' ? 'Send' : 'Send again'}
              icon="send"
              isLoading={isRunning}
              onPress={email}
            />
          )}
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
      {nameSheetProps && <BusinessNameSheet {...nameSheetProps} />}
    </Screen>
  );
}
