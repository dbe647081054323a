export type ProjectRoutes = {
  OnboardingCurrency: undefined;
  OnboardingRounding: undefined;
  OnboardingPayRules: undefined;
  OnboardingFilingStatus: undefined;
  OnboardingPermissions: undefined;
  ProjectEdit: { projectId?: string };
  ArchivedProjects: undefined;
  Clients: undefined;
  ClientEdit: { clientId?: string };
  Groups: undefined;
  FlatItems: { projectId: string };
  FlatItemEdit: { projectId: string; flatItemId?: string };
  DefaultPayRules: undefined;
  Permissions: undefined;
  Privacy: undefined;
};
