import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

// The router's test library would replace Reanimated with a mock that lacks what the bottom sheet uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jobs run in this process, but on a phone they have the WebView's decoder and not Expo's, which reads only UTF-8.
globalThis.TextDecoder = TextDecoder;

configure({ asyncUtilTimeout: 10_000 });
// Jest resolves this entry to its compiled form, whose callbacks are not worklets. Metro takes the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// The same holds for the bottom sheet, whose compiled worklets also capture the whole react-native module.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
