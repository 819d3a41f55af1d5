require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's test library loads this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The real sheet needs layout events to open and close, and the library's mock is always open.
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet-fake'));

// Jest compiles no CSS, so no theme variable has a value.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (variableNames) => variableNames.map(() => '#000000'),
}));

// Jest computes no layout, and FlashList renders only the rows that fit the measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
}));

// React Native's Jest environment has no idle callbacks. Browser tests cover tab preloading.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();
