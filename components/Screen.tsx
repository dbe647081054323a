import { useCallback, useState } from 'react';
import { View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { columnStyle } from '../styles/columnStyle';
import { size, spacing } from '../styles/metrics';
import { ListBodyContext } from './ListBodyContext';
import ScreenFooter from './ScreenFooter';
import ScrollBody from './ScrollBody';
import { ScrollHandlerContext } from './ScrollHandlerContext';
import SearchField from './SearchField';
import StackHeader from './StackHeader';
import { SurfaceContext } from './SurfaceContext';
import TabHeader from './TabHeader';
import { useToastOffset } from './useToastOffset';
import type { SearchFieldProps } from './SearchField';
import type { StackHeaderProps } from './StackHeader';

const useStyles = createUseStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.background },
  card: { backgroundColor: colors.card },
  wideColumn: { maxWidth: size.wideColumn },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  headerBorder: { height: size.divider, marginTop: -size.divider },
  visibleBorder: { backgroundColor: colors.divider },
}));

export type ScreenProps = Omit<StackHeaderProps, 'variant'> & {
  /** `plain` has no header. */
  variant: 'tab' | 'pushed' | 'modal' | 'plain';
  /** `list`, for a `CardList`, and `fixed` span the window, and neither scroll nor pad. */
  body?: 'scroll' | 'list' | 'fixed';
  surface?: 'background' | 'card';
  search?: SearchFieldProps;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Widens the tablet column to fit two columns of cards. */
  isWide?: boolean;
  children?: ReactNode;
};

export default function Screen({
  variant,
  body = 'scroll',
  surface = 'background',
  title,
  actions,
  search,
  footer,
  isWide = false,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastOffset(footerHeight + (variant === 'tab' ? size.tabBar : 0));
  const contentStyle = [columnStyle, isWide && styles.wideColumn];
  const bottomInset = footer || variant === 'tab' ? 0 : insets.bottom;

  return (
    // The native view measures its own insets, which have no top in a page sheet.
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.fill, styles[surface]]}
    >
      <SurfaceContext value={surface}>
        <View style={contentStyle}>
          {variant === 'tab' && (
            <TabHeader title={title} actions={actions} search={search} />
          )}
          {(variant === 'pushed' || variant === 'modal') && (
            <StackHeader
              variant={variant}
              title={title}
              actions={actions}
              {...headerProps}
            />
          )}
          {variant !== 'tab' && search && (
            <View style={styles.search}>
              <SearchField {...search} />
            </View>
          )}
        </View>
        <View
          style={[styles.headerBorder, isScrolled && styles.visibleBorder]}
        />
        <ScrollHandlerContext value={handleScroll}>
          {body === 'scroll' ? (
            <ScrollBody
              footerHeight={footerHeight}
              contentStyle={[
                contentStyle,
                { paddingBottom: bottomInset + spacing.xl },
              ]}
            >
              {children}
            </ScrollBody>
          ) : (
            <View style={styles.fill}>
              <ListBodyContext value={body === 'list'}>
                {children}
              </ListBodyContext>
            </View>
          )}
        </ScrollHandlerContext>
        {!!footer && (
          <ScreenFooter
            isAboveTabBar={variant === 'tab'}
            hasBorder={surface === 'background'}
            onHeightChange={setMeasuredFooterHeight}
          >
            {footer}
          </ScreenFooter>
        )}
      </SurfaceContext>
    </SafeAreaView>
  );
}
