import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../../components/ActionTile';
import Columns from '../../../components/Columns';
import BusinessNameSheet from '../BusinessNameSheet';
import { useSendInvoice } from '../useSendInvoice';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail };

export default function DocumentTiles({ detail }: Props) {
  const navigation = useNavigation();
  const { email, share, markAsSent, isRunning, nameSheetProps } =
    useSendInvoice(detail);
  const { invoice, state } = detail;

  return (
    <>
      <Columns gap="sm">
        <ActionTile
          label="View PDF"
          icon="file-text"
          onPress={() =>
            navigation.navigate('InvoicePreview', { invoiceId: invoice.id })
          }
        />
        <ActionTile
          label="Share"
          icon="share"
          isDisabled={isRunning}
          onPress={share}
        />
        {state.status !== 'void' && (
          <ActionTile
            isDisabled={isRunning}
            {...(state.status === 'draft'
              ? { label: 'Mark as sent', icon: 'check', onPress: markAsSent }
              : { label: 'Send again', icon: 'mail', onPress: email })}
          />
        )}
      </Columns>
      {nameSheetProps && <BusinessNameSheet {...nameSheetProps} />}
    </>
  );
}
