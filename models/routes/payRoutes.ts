export type PayRoutes = {
  TimeCard: { projectId: string };
};
