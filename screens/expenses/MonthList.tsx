import type { ReactElement, ReactNode } from 'react';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import { formatMonthTitle } from '../../data/expenses/costListText';
import { groupBy } from '../../utils/collections';
import QueryView from '../shared/QueryView';
import type { CalendarDate } from '../../models/time';

export type ListProps = { searchText: string; header: ReactNode };

type Props<Item> = ListProps & {
  query: {
    data?: { pages: Item[][] };
    error?: unknown;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  getKey: (item: Item) => string;
  getDate: (item: Item) => CalendarDate;
  /** `month` is `YYYY-MM`. */
  getTotalText: (month: string) => string | undefined;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
};

/** A paged list with one card for each month. */
export default function MonthList<Item>({
  query,
  searchText,
  getDate,
  getTotalText,
  empty,
  ...listProps
}: Props<Item>): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const itemsByMonth = groupBy(query.data?.pages.flat() ?? [], item =>
    getDate(item).slice(0, 7),
  );
  const noMatch = (
    <EmptyState
      icon="search"
      tone="neutral"
      title="Nothing found"
      message={`Nothing matches “${searchText.trim()}”.`}
    />
  );

  return (
    <CardList
      {...listProps}
      sections={[...itemsByMonth].map(([month, items]) => ({
        key: month,
        title: formatMonthTitle(formatter, month, today),
        trailing: getTotalText(month),
        items,
      }))}
      empty={
        <QueryView query={query}>
          {() => (searchText.trim() === '' ? empty : noMatch)}
        </QueryView>
      }
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}
