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

// The map is a native view. Plain views keep its props, so a test can fire its events.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = require('react-native');
  return { Map: View, ViewAnnotation: View, GeoJSONSource: View, Layer: View, Camera: () => null };
});
