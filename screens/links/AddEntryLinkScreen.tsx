import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useServices } from '../../context/useServices';
import {
  parseRequestedEntry,
  toRequestedTimes,
} from '../../data/system/requestedEntry';
import { useGetEntryDraftQuery } from '../../store/entriesApi';
import { useListRecentProjectsQuery } from '../../store/systemApi';
import { toWallClock } from '../../utils/wallClock';
import Banner from '../../components/Banner';
import QueryView from '../shared/QueryView';
import { useRecordId } from '../shared/useRecordId';
import EntryForm from '../time/EntryForm';
import NoProjectsScreen from './NoProjectsScreen';
import ProjectChoiceScreen from './ProjectChoiceScreen';
import type { ScreenProps } from '../../models/routes/routes';

const SCREEN = { variant: 'modal', title: 'New entry' } as const;

/** The link fills the form. Nothing is stored until the user saves it. */
export default function AddEntryLinkScreen({
  route,
}: ScreenProps<'AddEntryLink'>) {
  const { projectId: linkedProjectId, ...parameters } = route.params ?? {};
  const { clock } = useServices();
  const entryId = useRecordId();
  const [times] = useState(() => {
    const request = parseRequestedEntry(parameters);
    const nowMs = clock.getTimeMs();
    const now = toWallClock(nowMs, clock.getUtcOffset(nowMs));
    return request && toRequestedTimes(request, now);
  });
  const [projectId, setProjectId] = useState<string | null>(null);
  const projectsQuery = useListRecentProjectsQuery();
  const draftQuery = useGetEntryDraftQuery(
    projectId ? { projectId } : skipToken,
  );
  const isUnreadable = !times && Object.keys(parameters).length > 0;

  if (projectId) {
    return (
      <QueryView query={draftQuery} screen={SCREEN}>
        {values => (
          <EntryForm
            base={{ id: entryId, source: 'voice', imported: null }}
            initialValues={{ ...values, ...times }}
          />
        )}
      </QueryView>
    );
  }
  return (
    <QueryView query={projectsQuery} screen={SCREEN}>
      {projects =>
        projects.length === 0 ? (
          <NoProjectsScreen {...SCREEN} />
        ) : (
          <ProjectChoiceScreen
            variant="modal"
            title="Add an entry"
            message="Choose the project. You’ll check the times next."
            projects={projects}
            linkedProjectId={linkedProjectId}
            renderNotice={() =>
              isUnreadable && (
                <Banner
                  tone="warning"
                  title="The times in this link can’t be read"
                  message="Enter them yourself on the next screen."
                />
              )
            }
            confirmLabel="Continue"
            onConfirm={setProjectId}
          />
        )
      }
    </QueryView>
  );
}
