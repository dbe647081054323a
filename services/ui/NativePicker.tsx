import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Keyboard, Platform } from 'react-native';
import Touchable from '../../components/Touchable';
import ValuePill from '../../components/ValuePill';

type Props = {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: Date;
  valueText: string;
  minimumDate?: Date;
  maximumDate?: Date;
  /** The device's time zone by default. */
  timeZoneName?: string;
  is24Hour?: boolean;
  onChange: (value: Date) => void;
};

/** The compact system picker on iOS; a button that opens the dialog on Android. */
export default function NativePicker({
  accessibilityLabel,
  valueText,
  is24Hour,
  onChange,
  ...options
}: Props) {
  const handleValueChange = (_: unknown, date: Date) => onChange(date);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        onValueChange={handleValueChange}
      />
    );
  }

  const handlePress = () => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...options,
      is24Hour,
      onValueChange: handleValueChange,
    });
  };

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      onPress={handlePress}
    >
      <ValuePill text={valueText} />
    </Touchable>
  );
}
