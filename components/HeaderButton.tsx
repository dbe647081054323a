import { StyleSheet } from 'react-native';
import { LARGE_FONT_SCALE, size, spacing } from '../styles/metrics';
import Text from './Text';
import Touchable from './Touchable';
import type { FontWeight } from '../styles/typography';
import type { Action } from './types';

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});

export type HeaderAction = Omit<Action, 'icon'> & { isDisabled?: boolean };

type Props = HeaderAction & { weight?: FontWeight };

export default function HeaderButton({
  label,
  weight,
  isDisabled,
  onPress,
}: Props) {
  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={isDisabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Text
        variant="header"
        weight={weight}
        color="link"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
