import ProjectEditScreen from '../screens/projectEdit/ProjectEditScreen';
import { MODAL, Stack } from './stack';

export const payScreens = (
  <>
    <Stack.Screen
      name="ProjectEdit"
      component={ProjectEditScreen}
      options={MODAL}
    />
  </>
);
