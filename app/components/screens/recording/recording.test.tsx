import {fixAt} from '@journal/core/tracking/testing/fixesNorth';
import {uploadedEntries} from '@journal/server/testing/testApi';
import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {answerAlert} from '@/testing/answerAlert';
import {fill, killApp, launchApp, launchSignedIn, openTab, SERVER_URL, tap, toggle} from '@/testing/launchApp';
import {nativeMaps} from '@/testing/maps/MapsStandIn';
import {layOutMap} from '@/testing/nativeMap';
import {skipMinutes, walk} from '@/testing/outing';
import {phone} from '@/testing/phone';
import {phoneLocation} from '@/testing/phoneLocation';

let member;
let services;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  ({member, services} = await launchSignedIn());
});

const uploaded = () => uploadedEntries(SERVER_URL, member);
const comeToFront = () => act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

async function choose(label) {
  await openTab('Journal');
  await tap('New entry');
  await tap(label);
}

async function record(label, metres) {
  await choose(label);
  await tap(/^Start /);
  await screen.findByText('Pause');
  await act(() => walk(metres));
}

test('acceptance 3: a 200 m walk with a tag becomes an entry with a route image and a tag pin', async () => {
  await record('Walk', 100);
  expect(phoneLocation.prompts).toEqual(['foreground', 'background']);
  await tap('Drop a tag');
  await tap('Add tag');
  await screen.findByText('A label cannot be empty');
  await fill('Label', 'Old oak');
  phone.willPick({width: 4000, height: 3000});
  await tap('Add photo');
  await screen.findByText('Remove photo');
  await tap('Add tag');
  await act(() => walk(100));
  await tap('Finish');
  await fill('Note', 'Windy');
  await toggle('Public', true);
  await layOutMap();
  await tap('Save');

  await screen.findByLabelText('Route image');
  await act(() => services.sync());
  expect(await uploaded()).toMatchObject([
    {distanceM: expect.closeTo(200), note: 'Windy', isPublic: true, routeImageUrl: expect.stringContaining('/api/media/')},
  ]);
  expect(phoneLocation.task).toBeNull();
  await tap('200 m');
  await layOutMap();
  await tap('Tag: Old oak');
  expect(await screen.findByRole('heading', {name: 'Old oak'})).toBeOnTheScreen();
});

test('acceptance 11: a run saved with no network is pending, and uploads when the network returns', async () => {
  await act(async () => phone.setOnline(false));
  await record('Run', 300);
  await tap('Finish');
  await tap('Save');
  await screen.findByText('pending sync');
  expect(await uploaded()).toEqual([]);

  await act(async () => phone.setOnline(true));
  await waitFor(() => expect(screen.queryByText('pending sync')).toBeNull());
  expect(await uploaded()).toMatchObject([{type: 'run', distanceM: expect.closeTo(300)}]);
});

test('acceptance 12: with location denied, tracking offers the settings, and notices the change on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phoneLocation.answers.foreground = 'denied';
  await choose('Walk');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Start walk')).toBeNull();

  phoneLocation.foreground = 'granted';
  await comeToFront();
  expect(await screen.findByText('Start walk')).toBeOnTheScreen();
});

test('it records without background permission, and says when nothing is being recorded', async () => {
  phoneLocation.answers.background = 'denied';
  phoneLocation.isPrecise = false;
  await choose('Wheelchair');
  await tap(/^Start /);
  await screen.findByText('Turn on precise location');
  phoneLocation.isPrecise = true;
  await comeToFront();
  await screen.findByText('Waiting for GPS');
  await act(() => phoneLocation.move([fixAt(0, Date.now(), 80)]));
  await screen.findByText('Weak GPS signal');
  await act(() => walk(100));
  await screen.findByText('Recording');
  expect(screen.getByText('100 m')).toBeOnTheScreen();
});

test('recording goes on when location is switched back on without leaving the app', async () => {
  await record('Walk', 100);
  phoneLocation.areServicesOn = false;
  await comeToFront();
  await screen.findByText('Location is off');

  phoneLocation.areServicesOn = true;
  const panelClosing = Platform.select({ios: 'change', android: 'focus'});
  await act(async () => AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === panelClosing && listener('active')));
  await screen.findByText('Recording');
  expect(phoneLocation.task.isDelivering).toBe(true);
});

test('a short outing asks whether to discard, and can be kept', async () => {
  await record('Bike', 40);
  await tap('Finish');
  expect(await answerAlert('Discard')).toMatchObject({title: 'Discard this ride?'});
  await screen.findByText('Log your first activity');
  expect(phone.database.count('session_points')).toBe(0);

  await record('Bike', 40);
  await tap('Finish');
  await answerAlert('Keep');
  await tap('Save');
  await waitFor(async () => expect(await uploaded()).toMatchObject([{type: 'bike', distanceM: expect.closeTo(40)}]));
});

test('after a kill on the summary, the live bar leads back to the paused outing and its note', async () => {
  await record('Kayak', 200);
  await tap('Finish');
  await fill('Note', 'Seals');
  await waitFor(() => expect(services.store.get(services.recorder.sessionAtom).note).toBe('Seals'));
  phone.database.kill();
  killApp();
  skipMinutes(60);
  await launchApp();

  await choose('Run');
  await screen.findByText('Finish your paddle first');
  await launchApp();
  await tap(/^Return to your paddle\. Paused, 1:4\d, 200 m/);
  await screen.findByText('Resume');
  await tap('Finish');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Seals');
});

test('a failed route capture does not block Save', async () => {
  nativeMaps.takeSnapshot = () => Promise.reject(new Error('No surface'));
  captureRef.mockImplementation(nativeMaps.takeSnapshot);
  await record('Walk', 200);
  await tap('Finish');
  await layOutMap();
  await tap('Save');
  await waitFor(async () => expect(await uploaded()).toHaveLength(1));
  expect((await uploaded())[0].routeImageUrl).toBeUndefined();
});
