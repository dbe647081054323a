import { StackActions, useNavigation } from '@react-navigation/native';
import Banner from '../../../components/Banner';
import { useFormatter } from '../../../context/useFormatter';
import { useListMissedPremiumsQuery } from '../../../store/invoicesApi';

type Props = { projectIds: string[]; invoiceId: string | null };

export default function MissedPremiumBanners({ projectIds, invoiceId }: Props) {
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatter();
  const { currentData: premiums = [] } = useListMissedPremiumsQuery({
    projectIds,
    invoiceId,
  });

  return premiums.map(premium => (
    <Banner
      key={premium.invoiceId + premium.workDate}
      tone="warning"
      title={`Invoice ${premium.invoiceNumber} lacks a ${formatAmount(premium.amount)} premium`}
      message={`This work makes ${formatDate(premium.workDate, 'weekdayMonthDay')} a short turnaround. Add a line for it below, or redo that invoice.`}
      action={{
        label: 'Open',
        onPress: () =>
          navigation.dispatch(
            StackActions.push('InvoiceDetail', {
              invoiceId: premium.invoiceId,
            }),
          ),
      }}
    />
  ));
}
