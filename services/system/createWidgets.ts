import { createWidget } from 'expo-widgets';
import { widgetTheme } from '../../styles/widgets';
import AndroidWidget from '../../widgets/AndroidWidget';
import IosHomeWidget from '../../widgets/IosHomeWidget';
import IosLockScreenWidget from '../../widgets/IosLockScreenWidget';
import { toWidgetProps } from '../../widgets/layoutProps';
import type { SystemServices } from '../../models/services/systemServices';
import type { WidgetProps } from '../../widgets/types';

// The names are those of the expo-widgets plugin in app.json. Creating a widget
// stores its layout, so it waits for the first props.

export function createIosWidgets(): SystemServices['widgets'] {
  const layouts = {
    HoursWidget: IosHomeWidget,
    LockScreenWidget: IosLockScreenWidget,
  };
  return {
    publish: async ({ frames }) => {
      const timeline = frames.map(frame => ({
        date: new Date(frame.timeMs),
        props: toWidgetProps(frame, widgetTheme),
      }));
      for (const [name, layout] of Object.entries(layouts)) {
        createWidget<WidgetProps>(
          name,
          layout,
          timeline[0]?.props,
        ).updateTimeline(timeline);
      }
    },
  };
}

const ANDROID_SIZES = {
  SmallHoursWidget: 'small',
  MediumHoursWidget: 'medium',
  LargeHoursWidget: 'large',
} as const;

export function createAndroidWidgets(): SystemServices['widgets'] {
  return {
    publish: async ({ frames: [frame] }) => {
      const { json } = toWidgetProps(frame, widgetTheme);
      for (const [name, size] of Object.entries(ANDROID_SIZES)) {
        createWidget(name, AndroidWidget).updateSnapshot({ json, size });
      }
    },
  };
}
