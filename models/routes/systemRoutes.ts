/** Parameters that come from a link are unchecked text. */
export type AddEntryParameters = {
  projectId?: string;
  date?: string;
  start?: string;
  end?: string;
  breakMinutes?: string;
};

export type SystemRoutes = {
  Automation: undefined;
  CurrentShift: undefined;
  ClockInLink: { projectId?: string } | undefined;
  ClockOutLink: undefined;
  AddEntryLink: AddEntryParameters | undefined;
  Hours: { period: string };
  TimerUndo: { timerId: string };
};
