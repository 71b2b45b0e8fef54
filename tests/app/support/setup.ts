import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

// FlashList's setup gives rows a size, which we keep, and replaces the list with `undefined`.
jest.dontMock('@shopify/flash-list');

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheet').bottomSheet);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Fonts count as loaded, so that the first render already shows the screen and its icons.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Animations finish at once, so none of them updates a component after its test has moved on.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// React Native's own stand-in is 750 points wide, with text at 200%.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

// Screens wait for a real server and database.
configure({ asyncUtilTimeout: 30_000 });

// Sockets and timers update a screen whenever they like, as on a phone, so React is told not to
// expect every update inside `act`. Testing Library still wraps its own renders and events.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
