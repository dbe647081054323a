import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import { radius, size, spacing } from '../styles/metrics';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import { useControlFill } from './useControlFill';

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: size.touchTarget },
});

export type SearchFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
};

export default function SearchField({
  label,
  value,
  autoFocus,
  onChangeText,
}: SearchFieldProps) {
  const { colors } = useTheme();
  const backgroundColor = useControlFill();

  return (
    <View style={[styles.field, { backgroundColor }]}>
      <Icon name="search" color={colors.muted} isInline />
      <Input
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        variant="body"
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle"
          accessibilityLabel="Clear search"
          variant="plain"
          tone="neutral"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
