import {uploadedEntries} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns';
import {selectionAsync} from 'expo-haptics';
import {answerAlert} from '@/testing/answerAlert';
import {chooseDate} from '@/testing/chooseDate';
import {fill, launchSignedIn, SERVER_URL, tap, toggle} from '@/testing/launchApp';
import {phone} from '@/testing/phone';
import {phoneLocation} from '@/testing/phoneLocation';
import {ShaveFormScreen} from './ShaveFormScreen/ShaveFormScreen';

jest.mock('expo-haptics', () => ({selectionAsync: jest.fn()}));

async function openForm(kind) {
  const {member} = await launchSignedIn();
  await tap('New entry');
  await tap(kind);
  return (entries) => waitFor(async () => expect(await uploadedEntries(SERVER_URL, member)).toMatchObject(entries));
}

test('acceptance 6: As Ks Qs Js Ts is a royal flush, the ace cannot be picked again, and the card expands', async () => {
  const expectUploaded = await openForm('Poker');
  await tap('Ace of spades');
  await tap('King of spades');
  expect(screen.getByText('High card')).toBeOnTheScreen();
  for (const rank of ['Queen', 'Jack', 'Ten']) await tap(`${rank} of spades`);
  expect(screen.getByText('Royal flush')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Ace of spades/, disabled: true})).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(5);

  await fill('Amount', '25,5');
  await tap('Save');
  expect(await screen.findByText('Choose win, loss or split')).toBeOnTheScreen();
  await tap('Win', 'radio');
  await tap('Save');
  await tap('Royal flush · Won 25.50');
  expect(screen.getByText('Flop')).toBeOnTheScreen();
  await expectUploaded([{poker: {hole: ['As', 'Ks'], board: ['Qs', 'Js', 'Ts'], streets: 'flop', outcome: 'win', amount: 25.5}}]);
});

test('acceptance 12: with location denied a shave is saved, once on a double tap, and not in the future', async () => {
  phoneLocation.foreground = 'denied';
  const expectUploaded = await openForm('Shave');
  await fill('Area', ' Beard ');
  await chooseDate(addDays(new Date(), 1));
  await tap('Save');
  expect(await screen.findByText('This cannot be in the future')).toBeOnTheScreen();
  expect(screen.getByText('Choose a guard size')).toBeOnTheScreen();

  await tap('0.5', 'radio');
  await chooseDate(new Date('2026-02-03T08:00:00Z'));
  await toggle('Public', true);
  const save = screen.getByRole('button', {name: 'Save'});
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(await screen.findAllByText('Beard · Guard 0.5')).toHaveLength(1);
  await expectUploaded([{startedAt: '2026-02-03T08:00:00.000Z', isPublic: true, shave: {guard: 0.5, area: 'Beard'}}]);
});

test('a photo entry needs a photo, waits offline, and then syncs', async () => {
  const expectUploaded = await openForm('Photo');
  phone.setOnline(false);
  await tap('Save');
  expect(await screen.findByText('Add at least one photo')).toBeOnTheScreen();

  phone.willPick({width: 800, height: 600}, {width: 300, height: 400});
  await tap('Add photos');
  await screen.findByText('Add photos');
  await tap('Remove photo 1');
  await tap('Save');
  expect(await screen.findByText('pending sync')).toBeOnTheScreen();
  await act(async () => phone.setOnline(true));
  // The server measures the file itself, and the picker's stand-in always gives one of 8 by 6.
  await expectUploaded([{photos: [{width: 8, height: 6}]}]);
});

test('leaving a form with typed text asks first', async () => {
  await openForm('Shave');
  await fill('Note', 'New blades');
  const {navigation} = screen.UNSAFE_getByType(ShaveFormScreen).props;
  await act(async () => navigation.goBack());
  await answerAlert('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New blades');

  await act(async () => navigation.goBack());
  await answerAlert('Discard');
  expect(screen.queryByLabelText('Note')).toBeNull();
});
