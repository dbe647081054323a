import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {
  useCountReplacedEditsQuery,
  useListSyncConflictsQuery,
} from '../../store/syncApi';

type Props = { isHiddenWhenEmpty?: boolean };

export default function SyncReviewSection({
  isHiddenWhenEmpty = false,
}: Props) {
  const navigation = useNavigation();
  const conflictCount = useListSyncConflictsQuery().data?.length ?? 0;
  const editCount = useCountReplacedEditsQuery().data ?? 0;

  if (isHiddenWhenEmpty && conflictCount + editCount === 0) {
    return null;
  }
  return (
    <Section title="When devices disagree">
      <Card>
        <Row
          glyph={{ icon: 'alert-triangle', color: 'orange', shape: 'square' }}
          title="Conflicts"
          detail={conflictCount === 0 ? 'None' : undefined}
          tag={
            conflictCount > 0
              ? { label: `${conflictCount} to resolve`, tone: 'warning' }
              : undefined
          }
          hasChevron
          onPress={() => navigation.navigate('SyncConflicts')}
        />
        <Row
          glyph={{ icon: 'rotate-ccw', color: 'purple', shape: 'square' }}
          title="Replaced edits"
          detail={editCount === 0 ? 'None' : String(editCount)}
          hasChevron
          onPress={() => navigation.navigate('ReplacedEdits')}
        />
      </Card>
    </Section>
  );
}
