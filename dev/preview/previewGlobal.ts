import type { NavigationContainerRef } from '@react-navigation/native';
import type { Runtime } from '../../createRuntime';
import type { FakeServices } from '../fakes/createFakeServices';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- Only an interface extends Window. */
declare global {
  interface Window {
    /** Lets browser tests and the console control the stand-ins. */
    preview: {
      services: FakeServices;
      runtime: Runtime;
      navigation: NavigationContainerRef<ReactNavigation.RootParamList>;
    };
    /** Sets the simulated device's text size; 2 is 200%. */
    setFontScale: (fontScale: number) => void;
  }
}
