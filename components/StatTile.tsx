import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../styles/metrics';
import { SurfaceContext } from './SurfaceContext';
import Text from './Text';
import Touchable from './Touchable';
import { useControlFill } from './useControlFill';

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.lg, borderRadius: radius.card },
  inset: { padding: spacing.md },
});

type Props = {
  label: string;
  value: string;
  caption?: string;
  onPress?: () => void;
};

export default function StatTile({ label, value, caption, onPress }: Props) {
  const isInset = use(SurfaceContext) !== 'background';
  const style = [
    styles.tile,
    isInset && styles.inset,
    { backgroundColor: useControlFill() },
  ];
  const content = (
    <>
      <Text variant={isInset ? 'caption' : 'secondary'} color="muted">
        {label}
      </Text>
      <Text variant="cardTitle" isFitted>
        {value}
      </Text>
      {!!caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={value}
      style={style}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
