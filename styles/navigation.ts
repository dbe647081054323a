import { DefaultTheme } from '@react-navigation/native';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { size } from './metrics';
import { typography } from './typography';
import type { Theme } from './theme';

export function getNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.dangerFill,
    },
  };
}

export function getTabOptions(
  { colors }: Theme,
  insets: { bottom: number },
  windowWidth: number,
): BottomTabNavigationOptions {
  return {
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { ...typography.tab, fontWeight: 'normal' },
    tabBarStyle: {
      height: size.tabBar + insets.bottom,
      paddingHorizontal: Math.max(windowWidth - size.column, 0) / 2,
      borderTopWidth: size.divider,
      elevation: 0,
    },
  };
}
