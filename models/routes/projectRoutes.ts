export type ProjectRoutes = {
  ProjectEdit: { projectId?: string };
  ClientEdit: { clientId?: string };
  FlatItemEdit: { projectId: string; flatItemId?: string };
};
