import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { describeConflict } from '../../data/sync/describeConflict';
import { useListSyncConflictsQuery } from '../../store/syncApi';

type Props = { invoiceId: string };

/** Renders nothing unless the invoice is part of a conflict. */
export default function InvoiceConflictBanner({ invoiceId }: Props) {
  const navigation = useNavigation();
  const conflict = useListSyncConflictsQuery().data?.find(({ invoices }) =>
    invoices.some(({ id }) => id === invoiceId),
  );

  return conflict ? (
    <Banner
      tone="warning"
      title={describeConflict(conflict).title}
      message="Changes from two devices disagree."
      action={{
        label: 'Resolve',
        onPress: () => navigation.navigate('SyncConflicts'),
      }}
    />
  ) : null;
}
