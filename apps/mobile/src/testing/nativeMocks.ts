import type { ComponentType, createElement } from 'react';

// Replaces the native modules that have no implementation under Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: () => 'goodturn://',
}));
jest.mock('expo-localization', () => jest.requireActual<object>('./modules/expoLocalization'));
jest.mock('expo-video', () => jest.requireActual<object>('./modules/expoVideo'));
jest.mock('expo-image-picker', () => jest.requireActual<object>('./modules/expoImagePicker'));

// FlashList's own jestSetup refers to an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The test renderer has no native node handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Without layout a sheet's closing animation never ends, so its content would stay in the tree.
// Omitting handleOnUnmount removes the content when the sheet unmounts.
jest.mock('@gorhom/portal', () => {
  const portal = jest.requireActual<{ Portal: ComponentType<object> }>('@gorhom/portal');
  const react = jest.requireActual<{ createElement: typeof createElement }>('react');
  function Portal(props: object) {
    const immediateProps: object = { ...props, handleOnUnmount: undefined };
    return react.createElement(portal.Portal, immediateProps);
  }
  return { ...portal, Portal };
});
