import { TEST_NOW } from '@quadhop/domain/testing/builders';
import { configure } from '@testing-library/react-native';

import { useDeviceStore } from '../stores/device-store';
import { useOverlayStore } from '../stores/overlay-store';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// The test renderer has no layout, so the list is given the size of a tall phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  useDeviceStore.setState(useDeviceStore.getInitialState());
  useOverlayStore.setState(useOverlayStore.getInitialState());
});
