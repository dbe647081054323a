import type { ViewStyle } from 'react-native';
import { size } from './metrics';

/** Spans a phone's width, and centers the content on a tablet. */
export const columnStyle = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
} as const satisfies ViewStyle;
