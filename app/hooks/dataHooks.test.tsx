import {signUp} from '@journal/server/testing/testApi';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useLocales} from 'expo-localization';
import {AppServicesProvider} from '@/components/providers/AppServicesProvider/AppServicesProvider';
import {phone} from '@/testing/phone';
import {sampleWalk} from '@/testing/sampleEntries';
import {serverUrl, signedInDevice} from '@/testing/signedInDevice';
import {createAppServices} from '@/utils/createAppServices';
import {useEntry} from './useEntry';
import {useUnits} from './useUnits';

let services;
let member;

const wrapper = ({children}) => <AppServicesProvider services={services}>{children}</AppServicesProvider>;
const eventually = (check) => waitFor(check, {timeout: 30_000});

beforeEach(async () => {
  services = createAppServices();
  member = await signUp(serverUrl);
  await services.membership.signIn(member);
});

afterEach(() => services.stop());

test.each([
  [{measurementSystem: 'us', regionCode: 'US'}, 'mi'],
  [{measurementSystem: null, regionCode: 'GB'}, 'mi'],
  [{measurementSystem: 'metric', regionCode: 'US'}, 'km'],
])('units on a device with %j are %s until the member chooses', async (locale, units) => {
  useLocales.mockReturnValue([locale]);
  phone.setOnline(false);
  const {result} = renderHook(useUnits, {wrapper});
  await eventually(() => expect(result.current).toBe(units));
  const chosen = units === 'mi' ? 'km' : 'mi';
  await act(() => services.membership.edit({units: chosen}));
  expect(result.current).toBe(chosen);
});

test("another device's entry fails to open offline, opens on Retry, and follows edits and deletion", async () => {
  const other = await signedInDevice(member);
  const walk = sampleWalk();
  await other.logbook.saveEntry(walk).then(other.sync).then(services.sync);
  phone.setOnline(false);
  const {result} = renderHook(() => useEntry(walk.id), {wrapper});
  await eventually(() => expect(result.current).toMatchObject({summary: {id: walk.id}, entry: undefined, error: {status: 0}}));

  phone.isOnline = true;
  result.current.retry();
  await eventually(() => expect(result.current.entry?.points).toEqual(walk.points));
  phone.isOnline = false;
  await act(() => services.logbook.editEntry(walk.id, {note: 'Rain'}));
  expect(result.current.entry.note).toBe('Rain');
  await act(() => services.logbook.deleteEntry(walk.id));
  expect(result.current.entry).toBeUndefined();
});
