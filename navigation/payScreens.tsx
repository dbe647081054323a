import ProjectEditScreen from '../screens/projectEdit/ProjectEditScreen';
import TimeCardPreviewScreen from '../screens/timeCard/TimeCardPreviewScreen';
import TimeCardScreen from '../screens/timeCard/TimeCardScreen';
import { MODAL, Stack } from './stack';

export const payScreens = (
  <>
    <Stack.Screen
      name="ProjectEdit"
      component={ProjectEditScreen}
      options={MODAL}
    />
    <Stack.Screen name="TimeCard" component={TimeCardScreen} />
    <Stack.Screen name="TimeCardPreview" component={TimeCardPreviewScreen} />
  </>
);
