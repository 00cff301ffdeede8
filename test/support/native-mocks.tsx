import { Dimensions } from 'react-native';

// The preset's window is 750 points wide at twice the text size, and expo-router reports a frame of no width.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaFrame: () => ({ x: 0, y: 0, ...jest.requireActual('react-native').Dimensions.get('window') }),
}));

// Stand-ins for the native views that cannot lay themselves out under Jest.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = jest.requireActual('react-native');
  return { FlashList: ({ ref: _ref, ...props }) => <FlatList {...props} /> };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The preset mocks only the iOS functions of this module.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
