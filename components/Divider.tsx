import { View } from 'react-native';
import { createUseStyles } from '../context/createUseStyles';
import { size, spacing } from '../styles/metrics';

const useStyles = createUseStyles(({ colors }) => ({
  line: { height: size.divider, backgroundColor: colors.divider },
  // Drawn just outside its row, so the card clips the divider of the first row.
  aboveRow: {
    position: 'absolute',
    top: -size.divider,
    left: spacing.lg,
    right: 0,
  },
}));

type Props = { variant?: 'line' | 'aboveRow' };

export default function Divider({ variant = 'line' }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.line, variant === 'aboveRow' && styles.aboveRow]} />
  );
}
