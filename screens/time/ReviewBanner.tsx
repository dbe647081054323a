import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { useCountReviewEntriesQuery } from '../../store/entriesApi';

type Props = { projectId?: string; clientId?: string };

/** Says how many entries wait for review, in one project, one client's projects, or all. */
export default function ReviewBanner({ projectId, clientId }: Props) {
  const navigation = useNavigation();
  const { data: entryCount } = useCountReviewEntriesQuery({
    projectId,
    clientId,
  });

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
        onPress: () => navigation.navigate('EntryReview'),
      }}
    />
  );
}
