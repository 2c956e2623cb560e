import { configure } from '@testing-library/react-native';

// Screens load their code on demand, and Jest compiles it only then.
configure({ asyncUtilTimeout: 60_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With no layout engine a list would measure nothing, and so draw no row.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// On Android the picker asks for its native dialogs as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));
