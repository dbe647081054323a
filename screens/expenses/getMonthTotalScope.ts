import { skipToken } from '@reduxjs/toolkit/query/react';
import type { CostListItem, MonthTotalScope } from '../../models/costList';

/** Covers the months of the loaded `pages`, and skips the query until there is one. */
export function getMonthTotalScope(
  searchText: string,
  pages: CostListItem[][] = [],
): MonthTotalScope | typeof skipToken {
  const oldestDate = pages.flat().at(-1)?.date;
  return oldestDate ? { searchText, oldestDate } : skipToken;
}
