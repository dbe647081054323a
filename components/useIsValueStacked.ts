import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE, size } from '../styles/metrics';

/** The length of `$9,999.99`. */
const SHORT_VALUE_LENGTH = 9;

/** Whether a row shows `value` below its title, for lack of width beside it. */
export function useIsValueStacked(value = ''): boolean {
  const { fontScale, width } = useWindowDimensions();
  return (
    fontScale >= LARGE_FONT_SCALE ||
    (width < size.narrowWindow && value.length > SHORT_VALUE_LENGTH)
  );
}
