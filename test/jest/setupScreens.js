require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  // The library's mock lacks these functions.
  useReducedMotion: () => true,
  isSharedValue: () => false,
  useHandler: () => ({ context: {}, doDependenciesDiffer: false }),
  useComposedEventHandler: () => jest.fn(),
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('@shopify/flash-list/jestSetup');

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
