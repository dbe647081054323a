import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../components/ActionTile';
import Columns from '../../components/Columns';
import { useRequireUnlock } from '../purchase/useRequireUnlock';

type Props = { projectId: string };

export default function ProjectActions({ projectId }: Props) {
  const navigation = useNavigation();
  const requireUnlock = useRequireUnlock();
  const params = { projectId };

  return (
    <Columns>
      <ActionTile
        label="Add entry"
        icon="plus"
        onPress={() =>
          requireUnlock(() => navigation.navigate('EntryEdit', params))
        }
      />
      <ActionTile
        label="Templates"
        icon="copy"
        onPress={() => navigation.navigate('Templates', params)}
      />
      <ActionTile
        label="Recurring"
        icon="repeat"
        onPress={() => navigation.navigate('Recurrences', params)}
      />
      <ActionTile
        label="New invoice"
        icon="file-plus"
        onPress={() =>
          requireUnlock(() => navigation.navigate('InvoiceBuilder', params))
        }
      />
    </Columns>
  );
}
