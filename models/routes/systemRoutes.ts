export type SystemRoutes = object;
