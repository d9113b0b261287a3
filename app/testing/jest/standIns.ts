// Native modules cannot load under Jest; each is replaced here.
import '../maps/standInForMaps';

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
