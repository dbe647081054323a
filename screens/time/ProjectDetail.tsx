import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { groupEntriesByWeek } from '../../data/time/groupEntriesByWeek';
import { useListProjectEntriesInfiniteQuery } from '../../store/entriesApi';
import { useGetActiveTimerQuery } from '../../store/timerApi';
import FlatItemSection from '../flatItems/FlatItemSection';
import QueryView from '../shared/QueryView';
import ProjectClock from '../timer/ProjectClock';
import EntryListRow from './EntryListRow';
import ProjectActions from './ProjectActions';
import ProjectMenuSheet from './ProjectMenuSheet';
import ReviewBanner from './ReviewBanner';
import { useEntryDeletion } from './useEntryDeletion';
import type { WeekItem } from '../../data/time/groupEntriesByWeek';
import type { Project } from '../../models/records/project';

const NO_HOURS_TEXTS = {
  title: 'No hours yet',
  message:
    'Clock in when you start, or add an entry for work you’ve already done.',
};

const FIRST_SHIFT_TEXTS = {
  title: 'You’re on the clock',
  message: 'Clock out to add this shift here.',
};

function getItemKey({ row }: WeekItem): string {
  return row.entry.id;
}

type Props = { project: Project };

export default function ProjectDetail({ project }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deleteEntry = useEntryDeletion();
  const projectId = project.id;
  const query = useListProjectEntriesInfiniteQuery(projectId);
  const { data: timer } = useGetActiveTimerQuery();
  const sections = useMemo(
    () => groupEntriesByWeek(query.data?.pages.flat() ?? [], formatter, today),
    [query.data, formatter, today],
  );

  return (
    <Screen
      variant="pushed"
      body="list"
      title={project.name}
      actions={[
        {
          icon: 'more-horizontal',
          label: 'More',
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      textAction={{
        label: 'Edit',
        onPress: () => navigation.navigate('ProjectEdit', { projectId }),
      }}
    >
      <CardList
        sections={sections}
        getKey={getItemKey}
        renderItem={({ row, isInvoiceInHeader, suggestedDayType }) => (
          <EntryListRow
            row={row}
            project={project}
            isInvoiceHidden={isInvoiceInHeader}
            suggestedDayType={suggestedDayType}
            onDelete={deleteEntry}
          />
        )}
        header={
          <>
            <ProjectClock project={project} />
            <ReviewBanner projectId={projectId} />
            <ProjectActions projectId={projectId} />
            <FlatItemSection projectId={projectId} />
          </>
        }
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="clock"
                {...(timer?.projectId === projectId
                  ? FIRST_SHIFT_TEXTS
                  : NO_HOURS_TEXTS)}
              />
            )}
          </QueryView>
        }
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
      />
      <ProjectMenuSheet
        project={project}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
