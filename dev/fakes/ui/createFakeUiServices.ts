import { createFakeDialogs } from './createFakeDialogs';
import FakeDatePicker from './FakeDatePicker';
import FakeSwitch from './FakeSwitch';
import FakeTimePicker from './FakeTimePicker';
import type {
  HapticEffect,
  UiServices,
} from '../../../models/services/uiServices';
import type { FakeDialogs } from './createFakeDialogs';

export type FakeUiServices = UiServices & {
  dialogs: FakeDialogs;
  haptics: { playedEffects: HapticEffect[] };
};

export function createFakeUiServices(): FakeUiServices {
  const playedEffects: HapticEffect[] = [];
  let clipboardText = '';

  return {
    dialogs: createFakeDialogs(),
    haptics: {
      playedEffects,
      play: effect => {
        playedEffects.push(effect);
      },
    },
    clipboard: {
      getText: async () => clipboardText,
      setText: async text => {
        clipboardText = text;
      },
    },
    DatePicker: FakeDatePicker,
    TimePicker: FakeTimePicker,
    Switch: FakeSwitch,
  };
}
