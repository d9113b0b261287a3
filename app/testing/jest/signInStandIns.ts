import {phoneSignIn} from '../phoneSignIn';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.requireActual('../phoneSignIn').openAuthSessionAsync}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication/src/AppleAuthentication.types'),
  ...jest.requireActual('../phoneSignIn').appleSheetStandIn,
}));

beforeEach(() => Object.assign(phoneSignIn, {person: null, opened: []}));
