import { FlashList } from '@shopify/flash-list';
import { use, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { createUseStyles } from '../context/createUseStyles';
import { columnStyle } from '../styles/columnStyle';
import { radius, size, spacing } from '../styles/metrics';
import { ListBodyContext } from './ListBodyContext';
import { RowKeyContext } from './RowKeyContext';
import { ScrollHandlerContext } from './ScrollHandlerContext';
import ScrollToTop from './ScrollToTop';
import SectionHeader from './SectionHeader';
import { SurfaceContext } from './SurfaceContext';
import type { SectionHeaderProps } from './SectionHeader';

const useStyles = createUseStyles(({ colors }) => ({
  centered: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  gap: { height: spacing.md },
  sectionHeader: { paddingTop: spacing.sm },
  // The padding keeps the row's divider inside the clipped cell.
  cell: {
    overflow: 'hidden',
    paddingTop: size.divider,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));

export type CardListSection<Item> = Partial<SectionHeaderProps> & {
  key: string;
  items: readonly Item[];
};

type Cell<Item> =
  | { type: 'header'; key: string; section: CardListSection<Item> }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function listCells<Item>(
  sections: readonly CardListSection<Item>[],
  getKey: (item: Item) => string,
): Cell<Item>[] {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(section => [
      { type: 'header' as const, key: section.key, section },
      ...section.items.map((item, index) => ({
        type: 'row' as const,
        key: `${section.key}/${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

type Props<Item> = {
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  /** Returns a `Row`, a `RowFrame` or a `SwipeableRow`. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below `header` when no section has items. */
  empty?: ReactNode;
  onEndReached?: () => void;
};

/** A virtualized list that draws each section as a card. */
export default function CardList<Item>({
  sections,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
}: Props<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  const handleScroll = use(ScrollHandlerContext);
  const cells = useMemo(() => listCells(sections, getKey), [sections, getKey]);

  const renderCell = (cell: Cell<Item>) => {
    if (cell.type === 'row') {
      return (
        <SurfaceContext value="card">
          <View
            style={[
              styles.cell,
              cell.isFirst && styles.first,
              cell.isLast && styles.last,
            ]}
          >
            <RowKeyContext value={cell.key}>
              {renderItem(cell.item)}
            </RowKeyContext>
          </View>
        </SurfaceContext>
      );
    }
    const { title, trailing, action } = cell.section;
    return title ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={title} trailing={trailing} action={action} />
      </View>
    ) : (
      <View style={styles.gap} />
    );
  };

  // The scroll view spans the window, so that a drag beside the column scrolls too.
  const contentStyle = {
    ...columnStyle,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md + insets.bottom,
  };

  if (cells.length === 0 && !header) {
    return (
      <ListBodyContext value={false}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.centered, contentStyle]}
        >
          {empty}
          {footer}
        </ScrollView>
      </ListBodyContext>
    );
  }
  return (
    <ListBodyContext value={false}>
      <ScrollToTop scrollRef={listRef} />
      <FlashList
        ref={listRef}
        data={cells}
        keyExtractor={cell => cell.key}
        getItemType={cell => cell.type}
        renderItem={({ item }) => renderCell(item)}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={<View style={styles.footer}>{empty}</View>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        contentContainerStyle={contentStyle}
        // A record inserted at the top must scroll into view, not stay above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
      />
    </ListBodyContext>
  );
}
