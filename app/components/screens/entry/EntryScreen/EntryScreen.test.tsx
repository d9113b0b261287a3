import {act, screen, waitFor} from '@testing-library/react-native';
import {answerAlert} from '@/testing/answerAlert';
import {fill, launchSignedIn, openTab, SERVER_URL, tap, toggle} from '@/testing/launchApp';
import {sampleWalk} from '@/testing/sampleEntries';

async function openWalk() {
  const {member, services} = await launchSignedIn();
  const walk = sampleWalk({note: 'By the river'});
  await act(() => services.logbook.saveEntry(walk).then(services.sync));
  await openTab('Journal');
  await tap(/By the river/);
  const readFromServer = () => fetch(`${SERVER_URL}/api/entries/${walk.id}`, {headers: {authorization: `Bearer ${member.token}`}});
  return {readFromServer};
}

test('the note and visibility can be edited', async () => {
  const {readFromServer} = await openWalk();
  await fill('Note', 'x'.repeat(2001));
  await tap('Save note');
  expect(await screen.findByText('A note can have at most 2,000 characters')).toBeOnTheScreen();

  await fill('Note', ' <b>Rain</b> ');
  await tap('Save note');
  await toggle('Public', true);
  await waitFor(async () => expect(await (await readFromServer()).json()).toMatchObject({note: '<b>Rain</b>', isPublic: true}));
});

test('deleting asks first, and leaves the empty journal', async () => {
  const {readFromServer} = await openWalk();
  await tap('Delete entry');
  await answerAlert('Cancel');
  expect((await readFromServer()).status).toBe(200);

  await tap('Delete entry');
  await answerAlert('Delete');
  expect(await screen.findByText('Log your first activity')).toBeOnTheScreen();
  await waitFor(async () => expect((await readFromServer()).status).toBe(404));
});
