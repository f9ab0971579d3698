import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// Metro resolves this source too. In the CommonJS build, Babel does not recognize the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-video', () => jest.requireActual('./expoVideoMock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

// The first render of a test file loads React Native's modules, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// These library components set private state on a timer, which no test can wrap in act().
const TIMER_DRIVEN_COMPONENTS = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...parameters) => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (!(isActWarning && TIMER_DRIVEN_COMPONENTS.includes(parameters[0]))) {
    logError(message, ...parameters);
  }
};
