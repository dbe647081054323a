import EarliestCallBanner from '../pay/EarliestCallBanner';
import QueryView from '../shared/QueryView';
import ClockInCard from './ClockInCard';
import TimerCard from './TimerCard';
import TimerNotices from './TimerNotices';
import { useTimerStatus } from './useTimerStatus';
import type { Project } from '../../models/records/project';

type Props = { project: Project };

/** The project's running timer, or the card that starts it. */
export default function ProjectClock({ project }: Props) {
  const query = useTimerStatus();
  const { data: status } = query;

  if (status === undefined) {
    return <QueryView query={query}>{() => null}</QueryView>;
  }
  if (status?.timer.projectId !== project.id) {
    return (
      <>
        <ClockInCard
          project={project}
          runningProjectName={status?.projectName ?? null}
        />
        <EarliestCallBanner projectId={project.id} />
      </>
    );
  }
  return (
    <>
      <TimerCard status={status} />
      <TimerNotices status={status} />
    </>
  );
}
