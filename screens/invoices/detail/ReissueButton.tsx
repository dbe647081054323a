import { StackActions, useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import { useRequireUnlock } from '../../purchase/useRequireUnlock';
import type { InvoiceDetail } from '../../../models/invoiceSummary';

type Props = { detail: InvoiceDetail };

/** Starts the invoice that replaces a void one, or opens it once it exists. */
export default function ReissueButton({
  detail: { invoice, replacement },
}: Props) {
  const { dispatch } = useNavigation();
  const requireUnlock = useRequireUnlock();

  if (replacement) {
    return (
      <Button
        label={`Open invoice ${replacement.number}`}
        variant="secondary"
        onPress={() =>
          dispatch(
            StackActions.push('InvoiceDetail', { invoiceId: replacement.id }),
          )
        }
      />
    );
  }
  const action = StackActions.replace('InvoiceBuilder', {
    voidInvoiceId: invoice.id,
  });
  return (
    <Button
      label="Reissue"
      icon="copy"
      onPress={() => requireUnlock(() => dispatch(action))}
    />
  );
}
