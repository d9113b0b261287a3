import {phone as mockPhone} from '../phone';
import {XhrStandIn} from './XhrStandIn';

beforeEach(() => mockPhone.wipe());

Object.assign(globalThis, {XMLHttpRequest: XhrStandIn, FormData: jest.requireActual('react-native/Libraries/Network/FormData').default});

jest.mock('expo-sqlite', () => ({openDatabaseAsync: () => mockPhone.database.open()}));

jest.mock('expo-crypto', () => {
  const {createHash, randomFillSync, randomUUID} = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text, {encoding = 'hex'} = {}) => createHash(algorithm).update(text).digest(encoding);
  return {...jest.requireActual('expo-crypto'), randomUUID, getRandomValues: randomFillSync, digestStringAsync};
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {extra: {hasGoogleMapsKey: true, get apiUrl() {
    return process.env.API_URL;
  }}};
  return {...actual, __esModule: true, default: {...actual.default, expoConfig}};
});

jest.mock('expo-localization', () => ({useLocales: jest.fn(() => [{measurementSystem: 'metric', regionCode: 'FR'}])}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn((listener) => {
    mockPhone.networkListeners.add(listener);
    listener({isConnected: mockPhone.isOnline, isInternetReachable: mockPhone.isOnline});
    return () => mockPhone.networkListeners.delete(listener);
  }),
}));

jest.mock('expo-file-system', () => ({
  Paths: {document: 'file:///documents'},
  File: class {
    parentDirectory = {create: () => undefined};
    uri: string;

    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }

    get exists() {
      return mockPhone.files.has(this.uri);
    }

    async move({uri}) {
      mockPhone.files.set(uri, mockPhone.files.get(this.uri)!);
      this.delete();
    }

    delete() {
      mockPhone.files.delete(this.uri);
    }
  },
}));

jest.mock('expo-image-picker', () => ({
  async launchImageLibraryAsync() {
    const assets = mockPhone.picked.splice(0).map((uri) => ({uri}));
    return assets.length > 0 ? {canceled: false, assets} : {canceled: true, assets: null};
  },
}));

// An image that the phone does not know, such as a captured map, is 800 by 600.
jest.mock('expo-image-manipulator', () => {
  const contextOf = (size) => ({
    resize: contextOf,
    release: () => undefined,
    renderAsync: async () => ({...size, release: () => undefined, saveAsync: async () => ({...size, uri: mockPhone.addCachedImage(size)})}),
  });
  return {SaveFormat: {JPEG: 'jpeg'}, ImageManipulator: {manipulate: (uri) => contextOf(mockPhone.imageSizes.get(uri) ?? {width: 800, height: 600})}};
});
