import type { ReactElement, ReactNode } from 'react';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import { useFormatter } from '../../context/useFormatter';
import { useToday } from '../../context/useToday';
import {
  describeLinks,
  formatMonthTitle,
  formatRowDate,
} from '../../data/expenses/costListText';
import { groupBy } from '../../utils/collections';
import QueryView from '../shared/QueryView';
import { useRecordDeletion } from '../shared/useRecordDeletion';
import DeletableRow from './DeletableRow';
import type { GlyphProps } from '../../components/Glyph';
import type { CostListItem, MonthTotal } from '../../models/costList';
import type { RecordDeletion } from '../shared/useRecordDeletion';

export type ListProps = { searchText: string; header: ReactNode };

type Props<Item, Total> = ListProps & {
  query: {
    data?: { pages: Item[][] };
    error?: unknown;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  totals: Total[] | undefined;
  formatTotal: (total: Total) => string;
  /** `detail` leads the subtitle, before the project or invoice. */
  describeItem: (item: Item) => {
    glyph: GlyphProps;
    title: string;
    detail: string;
  };
  getDeletion: (id: string) => RecordDeletion;
  onOpen: (id: string) => void;
  empty: ReactNode;
};

/** A paged list of expenses or trips, with one card for each month. */
export default function CostList<
  Item extends CostListItem,
  Total extends MonthTotal,
>({
  query,
  searchText,
  header,
  totals,
  formatTotal,
  describeItem,
  getDeletion,
  onOpen,
  empty,
}: Props<Item, Total>): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const runDeletion = useRecordDeletion();
  const itemsByMonth = groupBy(query.data?.pages.flat() ?? [], item =>
    item.date.slice(0, 7),
  );
  const sections = [...itemsByMonth].map(([month, items]) => {
    const total = totals?.find(other => other.month === month);
    return {
      key: month,
      title: formatMonthTitle(formatter, month, today),
      trailing: total && formatTotal(total),
      items,
    };
  });

  const renderItem = (item: Item) => {
    const { glyph, title, detail } = describeItem(item);
    return (
      <DeletableRow
        isBilled={item.invoiceNumber !== null}
        onDelete={() => runDeletion(getDeletion(item.id))}
      >
        <Row
          glyph={glyph}
          title={title}
          subtitle={`${detail} · ${describeLinks(item)}`}
          value={formatter.formatAmount(item.amount)}
          valueCaption={formatRowDate(formatter, item.date, today)}
          onPress={() => onOpen(item.id)}
        />
      </DeletableRow>
    );
  };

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
      header={header}
      sections={sections}
      getKey={item => item.id}
      renderItem={renderItem}
      empty={
        <QueryView query={query}>
          {() => (searchText.trim() === '' ? empty : noMatch)}
        </QueryView>
      }
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}
