import type * as Compose from '@expo/ui/jetpack-compose';
import type * as ComposeModifiers from '@expo/ui/jetpack-compose/modifiers';
import type * as SwiftUi from '@expo/ui/swift-ui';
import type * as SwiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import type {
  WidgetMetrics,
  WidgetPalette,
  WidgetTheme,
} from '../models/widgetTheme';
import type { Frame, ShiftView, TripView } from '../models/snapshot';

// Babel turns a function marked 'widget' into a string that runs in a separate
// runtime. It can use only its parameters and that runtime's globals, which are
// one platform's @expo/ui. Layouts therefore share no code, and avoid the syntax
// for which Babel adds a helper: array spread and array destructuring.
export type SwiftUiGlobals = typeof SwiftUi & typeof SwiftUiModifiers;
export type ComposeGlobals = typeof Compose & typeof ComposeModifiers;

export type WidgetSize = 'small' | 'medium' | 'large';
export type WidgetContent = { frame: Frame; theme: WidgetTheme };

/** `json` is a `WidgetContent`. iOS stores props in UserDefaults, which cannot hold `null`. */
export type WidgetProps = { json: string };

/** Android does not tell a layout its size. */
export type AndroidWidgetProps = WidgetProps & { size: WidgetSize };

type ActivityTheme = { palette: WidgetPalette; metrics: WidgetMetrics };

export type ShiftActivityProps = ActivityTheme & {
  title: string;
  shift: ShiftView;
  /** Replaces `shift` once the activity is stale. */
  nextShift: ShiftView | null;
};

export type TripActivityProps = ActivityTheme & { trip: TripView };
