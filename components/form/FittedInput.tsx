import { StyleSheet, View } from 'react-native';
import type { ComponentProps } from 'react';
import { spacing } from '../../styles/metrics';
import Input from '../Input';
import Text from '../Text';

const styles = StyleSheet.create({
  container: { flexShrink: 1, justifyContent: 'center' },
  sizer: { opacity: 0, paddingRight: spacing.xxs },
  input: { position: 'absolute', width: '100%', height: '100%' },
});

type Props = ComponentProps<typeof Input>;

/** An input as wide as its text, so that a prefix or suffix stays adjacent. */
export default function FittedInput({
  value,
  placeholder,
  variant = 'rowTitle',
  allowFontScaling,
  style,
  ...inputProps
}: Props) {
  return (
    <View style={styles.container}>
      <Text
        aria-hidden
        variant={variant}
        allowFontScaling={allowFontScaling}
        numberOfLines={1}
        style={styles.sizer}
      >
        {value === '' ? placeholder : value}
      </Text>
      <Input
        {...inputProps}
        value={value}
        placeholder={placeholder}
        variant={variant}
        allowFontScaling={allowFontScaling}
        style={[styles.input, style]}
      />
    </View>
  );
}
