import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { durationMs } from '../../styles/metrics';
import type { Project } from '../../models/records/project';

const ITEMS = [
  {
    route: 'TimeCard',
    title: 'Time card',
    subtitle: 'A week’s hours, ready to sign',
    glyph: { icon: 'clipboard', color: 'blue' },
  },
  {
    route: 'FlatItemEdit',
    title: 'Add flat-rate item',
    subtitle: 'A fee or deliverable at a fixed price',
    glyph: { icon: 'tag', color: 'green' },
  },
  {
    route: 'ExpenseEdit',
    title: 'Add expense',
    subtitle: 'Something you paid for on this job',
    glyph: { icon: 'credit-card', color: 'orange' },
  },
  {
    route: 'TripEdit',
    title: 'Add trip',
    subtitle: 'Miles you drove for this job',
    glyph: { icon: 'navigation', color: 'purple' },
  },
] as const;

type Props = { project: Project; isOpen: boolean; onClose: () => void };

export default function ProjectMenuSheet({ project, isOpen, onClose }: Props) {
  const navigation = useNavigation();

  return (
    <Sheet isOpen={isOpen} title={project.name} onClose={onClose}>
      <Card>
        {ITEMS.map(({ route, ...rowProps }) => (
          <Row
            key={route}
            {...rowProps}
            onPress={() => {
              onClose();
              // iOS cannot present a modal while another is being dismissed.
              setTimeout(
                () => navigation.navigate(route, { projectId: project.id }),
                durationMs.sheetDismissal,
              );
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
