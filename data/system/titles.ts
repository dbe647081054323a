import { escapeHtml } from '../print/escapeHtml';
import type { Frame } from '../../models/snapshot';
import type { TimerStatus } from '../timer/timerStatus';

/** No surface shows more, and a Live Activity holds 4 KB in all. */
const MAXIMUM_TITLE_LENGTH = 40;

export function toTitle(text: string): Pick<Frame, 'title' | 'titleHtml'> {
  const characters = [...text];
  const title =
    characters.length > MAXIMUM_TITLE_LENGTH
      ? `${characters.slice(0, MAXIMUM_TITLE_LENGTH - 1).join('')}…`
      : text;
  return { title, titleHtml: escapeHtml(title) };
}

/** Sync can deliver a timer before its project. */
export function getShiftName({ projectName }: TimerStatus): string {
  return projectName ?? 'On the clock';
}

export function getProjectPath(projectId: string): string {
  return `projects/${encodeURIComponent(projectId)}`;
}
