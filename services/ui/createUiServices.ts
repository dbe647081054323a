import * as Clipboard from 'expo-clipboard';
import NativeSwitch from '../../components/NativeSwitch';
import DatePicker from './DatePicker';
import { dialogs } from './dialogs';
import { playHaptic } from './playHaptic';
import TimePicker from './TimePicker';
import type { UiServices } from '../../models/services/uiServices';

export function createUiServices(): UiServices {
  return {
    dialogs,
    haptics: { play: playHaptic },
    clipboard: {
      getText: () => Clipboard.getStringAsync(),
      setText: async text => {
        await Clipboard.setStringAsync(text);
      },
    },
    DatePicker,
    TimePicker,
    Switch: NativeSwitch,
  };
}
