import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanup, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

// React Native then substitutes its `Animated` mock, which finishes at once.
Object.assign(Platform.constants, { isDisableAnimations: true });

// Each library's own mock replaces its native module.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so each FlashList is told that it is tall enough for 50 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height: number) => () => ({
    x: 0,
    y: 0,
    width: 400,
    height,
  });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: createLayout(3000),
    measureFirstChildLayout: createLayout(3000),
    measureItemLayout: createLayout(60),
  };
});

// The automatic cleanup first yields to the event loop, where a pending timer
// would update the tree outside `act`.
afterEach(cleanup);

configure({ asyncUtilTimeout: 15_000 });
