import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { formatCount } from '../../data/format/text';
import { describeConflict } from '../../data/sync/describeConflict';
import { useListSyncConflictsQuery } from '../../store/syncApi';

type Props = {
  /** Limits the banner to this invoice's conflicts. */
  invoiceId?: string;
};

/** Renders nothing unless there is a conflict. */
export default function SyncConflictsBanner({ invoiceId }: Props) {
  const navigation = useNavigation();
  const { data: allConflicts = [] } = useListSyncConflictsQuery();
  const conflicts = allConflicts.filter(
    ({ invoices }) => !invoiceId || invoices.some(({ id }) => id === invoiceId),
  );
  const [firstConflict] = conflicts;

  return firstConflict ? (
    <Banner
      tone="warning"
      title={
        conflicts.length === 1
          ? describeConflict(firstConflict).title
          : `${formatCount(conflicts.length, 'invoice conflict')} to resolve`
      }
      message="Found when your devices synced."
      action={{
        label: 'Resolve',
        onPress: () => navigation.navigate('SyncConflicts'),
      }}
    />
  ) : null;
}
