import { useNavigation } from '@react-navigation/native';
import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import Section from '../../components/Section';
import { useListFlatItemsInfiniteQuery } from '../../store/flatItemsApi';
import { useFindProjectQuery } from '../../store/projectsApi';
import FlatItemListRow from './FlatItemListRow';

const SHOWN_ITEM_COUNT = 3;

type Props = { projectId: string };

/** The newest flat items. A project priced by time shows it only once it has one. */
export default function FlatItemSection({ projectId }: Props) {
  const navigation = useNavigation();
  const { data: project } = useFindProjectQuery(projectId);
  const rows = useListFlatItemsInfiniteQuery(projectId).data?.pages[0] ?? [];

  if (rows.length === 0 && project?.terms.at(-1)?.pricing !== 'flat') {
    return null;
  }
  const showAllAction = {
    label: 'Show all',
    onPress: () => navigation.navigate('FlatItems', { projectId }),
  };
  return (
    <Section
      title="Flat-rate items"
      action={rows.length > SHOWN_ITEM_COUNT ? showAllAction : undefined}
    >
      <Card>
        {rows.slice(0, SHOWN_ITEM_COUNT).map(row => (
          <FlatItemListRow key={row.item.id} {...row} />
        ))}
        <ActionRow
          label="Add item"
          icon="plus"
          onPress={() => navigation.navigate('FlatItemEdit', { projectId })}
        />
      </Card>
    </Section>
  );
}
