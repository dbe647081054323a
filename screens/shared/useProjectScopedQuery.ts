import { useFindProjectQuery } from '../../store/projectsApi';

/** Returns `query` with `null` data, the not-found state of `QueryView`, once the project is deleted. */
export function useProjectScopedQuery<Query extends { data?: unknown }>(
  projectId: string,
  query: Query,
): Query | (Omit<Query, 'data'> & { data: null }) {
  const { data: project } = useFindProjectQuery(projectId);
  return project === null ? { ...query, data: null } : query;
}
