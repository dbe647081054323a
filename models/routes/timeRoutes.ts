export type TimeRoutes = {
  ProjectDetail: { projectId: string };
  EntryEdit: { projectId: string; entryId?: string };
};
