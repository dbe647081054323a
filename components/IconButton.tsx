import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { iconSize, radius, size } from '../styles/metrics';
import Icon from './Icon';
import { SurfaceContext } from './SurfaceContext';
import Touchable from './Touchable';
import type { Tone } from '../styles/colors';
import type { IconName } from './Icon';

const styles = StyleSheet.create({
  target: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: size.roundButton,
    height: size.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  large: { width: size.largeRoundButton, height: size.largeRoundButton },
});

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  variant?: 'tinted' | 'plain';
  tone?: Tone;
  isLarge?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function IconButton({
  icon,
  accessibilityLabel,
  variant = 'tinted',
  tone = 'info',
  isLarge = false,
  isDisabled,
  onPress,
}: Props) {
  const { colors, tones } = useTheme();
  const surface = use(SurfaceContext);
  const isPlain = variant === 'plain';
  const fills = {
    background: tones[tone].backgroundFill,
    card: tones[tone].fill,
    hero: colors.onPrimary,
  };
  const heroColor = isPlain ? colors.onPrimary : colors.heroControlText;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      isDisabled={isDisabled}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.circle,
          isLarge && styles.large,
          !isPlain && { backgroundColor: fills[surface] },
        ]}
      >
        <Icon
          name={icon}
          size={isLarge ? iconSize.large : iconSize.medium}
          color={surface === 'hero' ? heroColor : tones[tone].text}
        />
      </View>
    </Touchable>
  );
}
