import { View } from 'react-native';
import { createUseStyles } from '../../../context/createUseStyles';
import { opacity, radius } from '../../../styles/metrics';
import type { SwitchProps } from '../../../models/services/uiServices';

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    width: 51,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.switchOff,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  disabled: { opacity: opacity.disabled },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimary,
  },
}));

/** Draws the system switch. The enclosing row handles the press. */
export default function FakeSwitch({
  value,
  isDisabled,
}: Omit<SwitchProps, 'onChange'>) {
  const styles = useStyles();
  return (
    <View
      style={[styles.track, value && styles.on, isDisabled && styles.disabled]}
    >
      <View style={styles.thumb} />
    </View>
  );
}
