// Native modules cannot load under Jest; each is replaced here.
import '../maps/standInForMaps';

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

// Android's picker asks for its four native dialogs as soon as it is imported.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.requireMock('react-native/Libraries/BatchedBridge/NativeModules').default[`RNC${dialog}`] = {open: jest.fn(), dismiss: jest.fn()};
}
