import type { CalendarDate } from '../time';

export type TimeRoutes = {
  ProjectDetail: { projectId: string };
  /** Without `entryId`, a new entry that starts from a template or another entry, if given. */
  EntryEdit: {
    projectId: string;
    entryId?: string;
    templateId?: string;
    copiedEntryId?: string;
    /** The date of a new entry; the default is today. */
    date?: CalendarDate;
  };
  EntryReview: undefined;
  TimerEdit: undefined;
  Templates: { projectId: string };
  TemplateEdit: {
    projectId: string;
    templateId?: string;
    copiedEntryId?: string;
  };
  Recurrences: { projectId: string };
  RecurrenceEdit: { projectId: string; recurrenceId?: string };
};
