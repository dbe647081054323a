import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import CardList from '../../components/CardList';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import { useTheme } from '../../context/useTheme';
import { formatDuration } from '../../data/format/text';
import { fitRegion } from '../../data/map/coordinates';
import { columnStyle } from '../../styles/columnStyle';
import { spacing } from '../../styles/metrics';
import MapFrame from './MapFrame';
import type { ProjectProfit } from '../../models/finances';

const styles = StyleSheet.create({
  map: { ...columnStyle, paddingHorizontal: spacing.lg },
});

type Props = { projects: ProjectProfit[] };

export default function ProjectMap({ projects }: Props) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const region = useMemo(
    () => fitRegion(projects.flatMap(project => project.location ?? [])),
    [projects],
  );
  const pins = projects.flatMap(({ id, name, color, location }) =>
    location
      ? { id, title: name, color: colors.project[color], ...location }
      : [],
  );
  const otherProjects = projects.filter(({ id }) => id !== selectedId);

  return (
    <>
      {region && (
        <View style={styles.map}>
          <MapFrame region={region} pins={pins} onPinPress={setSelectedId} />
        </View>
      )}
      <CardList
        // Scrolls back to the selected project.
        key={selectedId}
        sections={[
          {
            key: 'selected',
            title: 'Selected',
            items: projects.filter(({ id }) => id === selectedId),
          },
          {
            key: 'located',
            title: 'With a location',
            items: otherProjects.filter(project => project.location),
          },
          {
            key: 'unlocated',
            title: 'Tap to add a location',
            items: otherProjects.filter(project => !project.location),
          },
        ]}
        header={
          region ? undefined : (
            <Banner
              tone="info"
              title="No pins yet"
              message="The map appears once a project has a location."
            />
          )
        }
        getKey={project => project.id}
        renderItem={({
          id,
          name,
          icon,
          color,
          minutes,
          earnings,
          location,
        }) => (
          <Row
            glyph={{ icon, color }}
            title={name}
            subtitle={formatDuration(minutes)}
            value={formatAmount(earnings)}
            hasChevron
            onPress={() =>
              navigation.navigate(location ? 'ProjectDetail' : 'ProjectEdit', {
                projectId: id,
              })
            }
          />
        )}
      />
    </>
  );
}
