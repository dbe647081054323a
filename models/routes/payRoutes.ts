import type { CalendarDate } from '../time';

export type PayRoutes = {
  TimeCard: { projectId: string };
  TimeCardPreview: {
    projectId: string;
    date: CalendarDate;
    isPayShown: boolean;
  };
};
