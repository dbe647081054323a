import { useState } from 'react';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import Stack from '../../components/Stack';
import { useSettings } from '../../context/useSettings';
import { formatCount } from '../../data/format/text';
import {
  useListGroupsQuery,
  useMoveGroupMutation,
} from '../../store/groupsApi';
import { useListProjectSummariesQuery } from '../../store/projectsApi';
import { GROUPING_OPTIONS } from '../settings/settingOptions';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';
import QueryView from '../shared/QueryView';
import { useAction } from '../shared/useAction';
import GroupSheet from './GroupSheet';
import type { Group } from '../../models/records/group';

export default function GroupsScreen() {
  const query = useListGroupsQuery();
  const { data: projects } = useListProjectSummariesQuery();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const [moveGroup] = useMoveGroupMutation();
  const { run } = useAction();
  const [editedGroup, setEditedGroup] = useState<Partial<Group> | null>(null);
  const addAction = {
    label: 'Add group',
    icon: 'plus',
    onPress: () => setEditedGroup({}),
  } as const;

  const handleMove = (groupId: string, toIndex: number) =>
    run(() => moveGroup({ groupId, toIndex }).unwrap());

  return (
    <Screen variant="pushed" title="Groups" actions={[addAction]}>
      <QueryView query={query}>
        {groups =>
          groups.length === 0 ? (
            <EmptyState
              icon="folder"
              title="No groups yet"
              message="Sort projects your own way, such as on set and desk work."
              action={addAction}
            />
          ) : (
            <>
              <Section title="Show projects">
                <SegmentedControl
                  accessibilityLabel="Show projects"
                  options={GROUPING_OPTIONS}
                  value={settings.projectGrouping}
                  onChange={projectGrouping =>
                    updateSettings({ projectGrouping })
                  }
                />
              </Section>
              <Section
                title="Your groups"
                footnote="Tap a group to rename or delete it. Choose a project’s group when you edit the project."
              >
                <Card>
                  {groups.map((group, index) => (
                    <Row
                      key={group.id}
                      glyph={{ icon: 'folder', color: 'blue' }}
                      title={group.name}
                      subtitle={
                        projects &&
                        formatCount(
                          projects.filter(it => it.groupId === group.id).length,
                          'project',
                        )
                      }
                      onPress={() => setEditedGroup(group)}
                      trailing={
                        <Stack direction="row" gap="none">
                          <IconButton
                            icon="arrow-up"
                            variant="plain"
                            accessibilityLabel={`Move ${group.name} up`}
                            isDisabled={index === 0}
                            onPress={() => handleMove(group.id, index - 1)}
                          />
                          <IconButton
                            icon="arrow-down"
                            variant="plain"
                            accessibilityLabel={`Move ${group.name} down`}
                            isDisabled={index === groups.length - 1}
                            onPress={() => handleMove(group.id, index + 1)}
                          />
                        </Stack>
                      }
                    />
                  ))}
                </Card>
              </Section>
            </>
          )
        }
      </QueryView>
      {editedGroup && (
        <GroupSheet group={editedGroup} onClose={() => setEditedGroup(null)} />
      )}
    </Screen>
  );
}
