import { toFailure } from '../../data/errors/AppError';
import { api } from '../../store/api';

const QUERY_FUNCTIONS = {
  loading: () => new Promise<never>(() => {}),
  error: () => ({ error: toFailure(new Error('disk I/O error')) }),
};

/** Makes every query stay pending or fail, except `getSettings`, which precedes all routes. */
export function breakQueries(state: keyof typeof QUERY_FUNCTIONS): void {
  const breakQuery = (definition: { type: string }): void => {
    if (definition.type !== 'mutation') {
      Object.assign(definition, { queryFn: QUERY_FUNCTIONS[state] });
    }
  };
  api.enhanceEndpoints({
    endpoints: Object.fromEntries(
      Object.keys(api.endpoints)
        .filter(name => name !== 'getSettings')
        .map(name => [name, breakQuery]),
    ),
  });
}
