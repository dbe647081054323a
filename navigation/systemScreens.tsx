import AddEntryLinkScreen from '../screens/links/AddEntryLinkScreen';
import ClockInLinkScreen from '../screens/links/ClockInLinkScreen';
import ClockOutLinkScreen from '../screens/links/ClockOutLinkScreen';
import CurrentShiftScreen from '../screens/links/CurrentShiftScreen';
import HoursScreen from '../screens/links/HoursScreen';
import TimerUndoScreen from '../screens/links/TimerUndoScreen';
import AutomationScreen from '../screens/automation/AutomationScreen';
import { MODAL, Stack } from './stack';

// A link with other parameters gets its own screen, so that none shows an earlier link's values.
const getLinkId = ({ params }: { params?: object }) =>
  JSON.stringify(params ?? {});

export const systemScreens = (
  <>
    <Stack.Screen name="Automation" component={AutomationScreen} />
    <Stack.Screen name="CurrentShift" component={CurrentShiftScreen} />
    <Stack.Screen name="Hours" component={HoursScreen} />
    <Stack.Screen
      name="ClockInLink"
      component={ClockInLinkScreen}
      getId={getLinkId}
    />
    <Stack.Screen name="ClockOutLink" component={ClockOutLinkScreen} />
    <Stack.Screen
      name="TimerUndo"
      component={TimerUndoScreen}
      getId={getLinkId}
    />
    <Stack.Screen
      name="AddEntryLink"
      component={AddEntryLinkScreen}
      options={MODAL}
      getId={getLinkId}
    />
  </>
);
