// Replaces the native parts of libraries, mostly with the mocks that they ship.
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// FlashList 2.0.2's own jestSetup.js refers to an export that the package no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 10 }),
  };
});

// Node has no GL. The rest of three is real, so tests can inspect the scene that it is given.
jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('three', () => ({
  ...jest.requireActual('three/src/Three.Core.js'),
  WebGLRenderer: jest.fn(() => ({
    shadowMap: {},
    setSize: jest.fn(),
    render: jest.fn(),
    dispose: jest.fn(),
  })),
}));
