import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {seedEntries, signUp, uploadedEntries} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {format, setHours, startOfYesterday} from 'date-fns';
import {answerAlert} from '@/testing/answerAlert';
import {chooseDate} from '@/testing/chooseDate';
import {fill, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {phone} from '@/testing/phone';
import {sampleWalk} from '@/testing/sampleEntries';

async function saveRiverLoop() {
  const member = await signUp(SERVER_URL);
  await seedEntries(SERVER_URL, member, [sampleWalk({note: 'By the river'})]);
  await launchSignedIn(member);
  await openTab('Journal');
  await tap(/By the river/);
  await tap('Save as route');
  await fill('Route name', 'River loop');
  await tap('Save route');
  await tap('Saved as a route, River loop');
  return member;
}

test('acceptance 8: a saved route becomes a 45-minute ride at 9:00 yesterday, with its path and a dot that shows its day', async () => {
  const member = await saveRiverLoop();
  const start = setHours(startOfYesterday(), 9);
  await tap('Convert River loop to an activity');
  await tap('Bike', 'radio');
  await fill('Duration (minutes)', '1441');
  await tap('Add to journal');
  expect(await screen.findByText('The duration must be from 1 to 1,440 minutes')).toBeOnTheScreen();
  await fill('Duration (minutes)', '45');
  await chooseDate(start);
  await tap('Add to journal');
  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();

  if (new Date().getDate() === 1) await tap('Previous month');
  const day = `${format(start, 'EEEE d MMMM')}, Bike, First ride`;
  expect(within(screen.getByLabelText(day)).getByTestId('day-dot')).toHaveStyle({backgroundColor: ENTRY_KINDS.bike.color});
  await tap(day);
  expect(screen.getByText('45:00')).toBeOnTheScreen();
  expect(screen.queryByText('By the river')).toBeNull();
  await tap('Show all days');
  expect(await screen.findByText('By the river')).toBeOnTheScreen();

  await waitFor(async () => expect(await uploadedEntries(SERVER_URL, member)).toHaveLength(2));
  const [walk, ride] = await uploadedEntries(SERVER_URL, member);
  expect(ride).toMatchObject({type: 'bike', startedAt: start.toISOString(), line: walk.line, distanceM: expect.closeTo(walk.distanceM)});
});

test('a route converted offline waits, and then syncs with its path', async () => {
  const member = await saveRiverLoop();
  await act(async () => phone.setOnline(false));
  await tap('Convert River loop to an activity');
  await tap('Bike', 'radio');
  await fill('Duration (minutes)', '45');
  await tap('Add to journal');
  expect(await screen.findByText('pending sync')).toBeOnTheScreen();
  expect(await uploadedEntries(SERVER_URL, member)).toHaveLength(1);

  await act(async () => phone.setOnline(true));
  await waitFor(async () => expect(await uploadedEntries(SERVER_URL, member)).toHaveLength(2));
  const [walk, ride] = await uploadedEntries(SERVER_URL, member);
  expect(ride).toMatchObject({type: 'bike', durationSec: 2700, line: walk.line});
});

test('a tap outside dismisses Convert route, and a route can be renamed and deleted', async () => {
  await saveRiverLoop();
  await tap('Convert River loop to an activity');
  await act(async () => fireEvent.press(screen.getByTestId('sheet-backdrop')));
  expect(screen.queryByText('Add to journal')).toBeNull();

  await tap('Rename River loop');
  await fill('Route name', ' ');
  await tap('Save route');
  expect(await screen.findByText('A route name cannot be empty')).toBeOnTheScreen();
  await fill('Route name', 'Bridges');
  await tap('Save route');
  await tap('Delete Bridges');
  await answerAlert('Delete');
  expect(await screen.findByText('No saved routes')).toBeOnTheScreen();
});
