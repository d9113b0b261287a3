import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {signUp, uploadedEntries} from '@journal/server/testing/testApi';
import {act, screen, waitFor} from '@testing-library/react-native';
import {launchApp, SERVER_URL} from '@/testing/launchApp';
import {layOutMap, mapPins, mapPolylines, mapView} from '@/testing/nativeMap';
import {phone} from '@/testing/phone';
import migrations from './migrations/bundle.json';

async function installReleasedData({id, token}) {
  const rows = readFileSync(require.resolve('../testing/device-0.1.0.sql'), 'utf8')
    .replaceAll('MEMBER_ID', id).replaceAll('UNSENT_ID', randomUUID());
  await (await phone.database.open()).execAsync(migrations[0] + rows);
  phone.keychain.set('session', JSON.stringify({memberId: id, token}));
}

test('what 0.1.0 stored opens whole offline, and its queue is sent later', async () => {
  const member = await signUp(SERVER_URL);
  await installReleasedData(member);
  phone.setOnline(false);
  const {history} = await launchApp();
  await layOutMap();

  expect(screen.getAllByRole('heading', {name: /activit/})[0]).toHaveTextContent(/^4 activities/);
  expect(mapView()).toMatchObject({lat: expect.closeTo(48.8502, 4), lng: expect.closeTo(2.35, 4), zoom: expect.closeTo(17)});
  expect(mapPins().map(({label}) => label)).toEqual(['3 activities: 2 walks, 1 run']);
  await waitFor(() => expect(new Set(mapPolylines().map(({strokeColor}) => strokeColor)).size).toBe(3));
  expect(history.view).toMatchObject({isComplete: true, savedRoutes: [{name: 'Towpath'}], exercises: [{name: 'Squat'}]});
  expect((await history.trackOf(history.view.entries[3].id)).points).toHaveLength(6);
  expect(history.view.entries.map(({note}) => note)).toEqual(['Not sent yet', '', '', 'By the canal']);

  await act(async () => phone.setOnline(true));
  await waitFor(async () => expect(await uploadedEntries(SERVER_URL, member)).toMatchObject([{note: 'Not sent yet'}]));
});
