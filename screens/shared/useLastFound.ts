import { useState } from 'react';

/**
 * Keeps a query's last record once it is deleted. An open form then keeps what
 * was typed in it, and does not change while it closes.
 */
export function useLastFound<Query extends { data?: unknown }>(
  query: Query,
): Query {
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) {
    setLastData(query.data);
  }
  return { ...query, data: query.data ?? lastData ?? query.data };
}
