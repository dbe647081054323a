import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size } from '../styles/metrics';
import type { PayTier } from '../models/payLine';

const styles = StyleSheet.create({
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});

type Props = { tier: PayTier };

export default function TierDot({ tier }: Props) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.tier[tier] }]} />;
}
