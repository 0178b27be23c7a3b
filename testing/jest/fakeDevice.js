// Only what needs a phone's own code is faked. Navigation, lists, sheets and the API client are the real ones.
jest.mock('@react-native-async-storage/async-storage', () => require('./fakeModules').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./fakeModules').netInfo);
jest.mock('expo-background-task', () => require('./fakeModules').backgroundTask);
jest.mock('expo-clipboard', () => require('./fakeModules').clipboard);
jest.mock('expo-constants', () => require('./fakeModules').constants);
jest.mock('expo-crypto', () => require('./fakeModules').crypto);
jest.mock('expo-linking', () => require('./fakeModules').linking);
jest.mock('expo-location', () => require('./fakeModules').location);
jest.mock('expo-notifications', () => require('./fakeNotifications'));
jest.mock('expo-secure-store', () => require('./fakeModules').secureStore);
jest.mock('expo-task-manager', () => require('./fakeModules').taskManager);
jest.mock('react-native-maps', () => require('./fakeModules').maps);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./fakeModules').pickerDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./fakeModules').pickerDialog,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({ default: require('./fakeModules').appState }));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: require('./fakeNetworking').fakeNetworking,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/ReactNative/UIManager', () => {
  const { default: manager } = jest.requireActual('@react-native/jest-preset/jest/mocks/UIManager');
  const getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : manager.getViewManagerConfig(name));
  return { __esModule: true, default: { ...manager, getViewManagerConfig } };
});

jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Nothing is laid out here, so a list is told that it has room for its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});
