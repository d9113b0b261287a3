import {DEFAULT_SIZE, nativeMaps} from './MapsStandIn';

jest.mock('react-native-maps', () => jest.requireActual('./MapsStandIn'));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn(async () => 'file:///cache/route.jpg')}));
// Motion is reduced unless a test says otherwise, so that pins are in their places at once.
jest.mock('react-native-reanimated', () =>
  ({__esModule: true, ...jest.requireActual('react-native-reanimated'), useReducedMotion: jest.fn(() => true)}));

const {takeSnapshot} = nativeMaps;

beforeEach(() => {
  Object.assign(nativeMaps, {markerMounts: [], size: DEFAULT_SIZE, dropsRestEvents: false, takeSnapshot});
});
