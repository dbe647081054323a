import RecurrenceEditScreen from '../screens/templates/RecurrenceEditScreen';
import RecurrencesScreen from '../screens/templates/RecurrencesScreen';
import TemplateEditScreen from '../screens/templates/TemplateEditScreen';
import TemplatesScreen from '../screens/templates/TemplatesScreen';
import EntryEditScreen from '../screens/time/EntryEditScreen';
import EntryReviewScreen from '../screens/time/EntryReviewScreen';
import ProjectDetailScreen from '../screens/time/ProjectDetailScreen';
import TimerEditScreen from '../screens/timer/TimerEditScreen';
import { MODAL, Stack } from './stack';

export const timeScreens = (
  <>
    <Stack.Screen
      name="ProjectDetail"
      component={ProjectDetailScreen}
      getId={({ params }) => params.projectId}
    />
    <Stack.Screen
      name="EntryEdit"
      component={EntryEditScreen}
      options={MODAL}
      getId={({ params }) => params.entryId ?? params.projectId}
    />
    <Stack.Screen name="EntryReview" component={EntryReviewScreen} />
    <Stack.Screen
      name="TimerEdit"
      component={TimerEditScreen}
      options={MODAL}
    />
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen
      name="TemplateEdit"
      component={TemplateEditScreen}
      options={MODAL}
    />
    <Stack.Screen name="Recurrences" component={RecurrencesScreen} />
    <Stack.Screen
      name="RecurrenceEdit"
      component={RecurrenceEditScreen}
      options={MODAL}
    />
  </>
);
