import type { ComponentType } from 'react';
import type { CalendarDate, GetUtcOffset } from '../time';

export type DialogText = { title: string; message?: string };

export type DialogAction<Value> = {
  value: Value;
  label: string;
  isDestructive?: boolean;
};

export type ChoiceRequest<Value> = DialogText & {
  actions: readonly DialogAction<Value>[];
  cancelLabel?: string;
};

export type ConfirmationRequest = DialogText & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves to the chosen action's value, or null when cancelled. */
  choose: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  confirm: (request: ConfirmationRequest) => Promise<boolean>;
  alert: (text: DialogText) => Promise<void>;
};

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

type PickerProps<Value> = {
  accessibilityLabel: string;
  value: Value;
  /** `value` in the user's locale. */
  valueText: string;
  onChange: (value: Value) => void;
};

export type DatePickerProps = PickerProps<CalendarDate> & {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  getUtcOffset: GetUtcOffset;
};

/** `value` is in minutes since midnight. */
export type TimePickerProps = PickerProps<number> & {
  uses24HourClock: boolean;
};

export type SwitchProps = {
  value: boolean;
  isDisabled: boolean;
  onChange: (value: boolean) => void;
};

export type UiServices = {
  dialogs: Dialogs;
  haptics: { play: (effect: HapticEffect) => void };
  clipboard: {
    getText: () => Promise<string>;
    setText: (text: string) => Promise<void>;
  };
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  Switch: ComponentType<SwitchProps>;
};
