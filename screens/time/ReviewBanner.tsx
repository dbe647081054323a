import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import {
  useCountReviewEntriesQuery,
  useListReviewEntriesInfiniteQuery,
} from '../../store/entriesApi';

type Props = { projectId?: string; clientId?: string };

/** Says how many entries wait for review, in one project, one client's projects, or all. */
export default function ReviewBanner({ projectId, clientId }: Props) {
  const navigation = useNavigation();
  const { data: entryCount } = useCountReviewEntriesQuery({
    projectId,
    clientId,
  });
  const { data: rows } = useListReviewEntriesInfiniteQuery(undefined, {
    skip: entryCount !== 1,
  });

  const handleReview = () => {
    const [first, second] = rows?.pages.flat() ?? [];
    if (entryCount === 1 && first && !second) {
      navigation.navigate('EntryEdit', {
        projectId: first.entry.projectId,
        entryId: first.entry.id,
      });
    } else {
      navigation.navigate('EntryReview');
    }
  };

  if (!entryCount) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={
        entryCount === 1
          ? '1 entry is waiting for review'
          : `${entryCount} entries are waiting for review`
      }
      message="Left out of pay and invoices until you confirm."
      action={{
        label: 'Review',
        onPress: handleReview,
      }}
    />
  );
}
