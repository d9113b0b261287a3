import {publicWalk, signUpAuthor} from '@journal/server/testing/publicAuthors';
import {clearFaults, reactAs, setFault} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {openFeedOf} from './testing/openFeedOf';

const shownCounts = () => screen.queryAllByRole('img', {name: /: \d/}).map(({props}) => props['aria-label']);

async function react(choice) {
  await tap('React');
  await tap(choice);
}

async function expectSaved({token}, {id}, mine) {
  const read = async () => (await fetch(`${SERVER_URL}/api/entries/${id}/reactions`, {headers: {authorization: `Bearer ${token}`}})).json();
  await waitFor(async () => expect(await read()).toMatchObject({mine}));
}

test('a reaction is chosen, changed, and removed by choosing it again', async () => {
  const walk = publicWalk('A walk');
  const {member} = await openFeedOf(walk);
  for (const [choice, mine, counts] of [
    ['Heart', 'heart', ['Heart: 1, with yours']],
    ['Wow', 'wow', ['Wow: 1, with yours']],
    ['Remove Wow', null, []],
  ] as const) {
    await react(choice);
    await expectSaved(member, walk, mine);
    await waitFor(() => expect(shownCounts()).toEqual(counts));
  }
});

test('one picker is open at a time, with the five kinds', async () => {
  await openFeedOf(publicWalk('First'), publicWalk('Second', {hoursAgo: 1}));
  const press = (index) => act(async () => fireEvent.press(screen.getAllByRole('button', {name: 'React'})[index]));
  const choices = () => screen.queryAllByRole('button', {name: /^(Bone|Heart|Fire|Laugh|Wow)$/});
  await press(0);
  await press(1);
  expect(choices()).toHaveLength(5);
  await press(1);
  expect(choices()).toHaveLength(0);
});

test('a reaction shows before the server answers, on every screen, and quick changes end on the last', async () => {
  const walk = publicWalk('A walk');
  const {member, services} = await openFeedOf(walk);
  await setFault(SERVER_URL, {member: member.id, mode: 'slow', call: `PUT /api/entries/${walk.id}/reaction`, times: 1});
  await react('Bone');
  await react('Fire');
  await waitFor(() => expect(shownCounts()).toEqual(['Fire: 1, with yours']));
  await act(() => services.membership.edit({units: 'mi'}));
  await tap(/A walk/);
  await screen.findByText(/^Anything within 0\.12 mi/);
  expect(shownCounts()).toEqual(['Fire: 1, with yours']);

  await clearFaults(SERVER_URL, member.id);
  await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
  await expectSaved(member, walk, 'fire');
});

test('a failed change is rolled back, with a message', async () => {
  const walk = publicWalk('A walk');
  const {member} = await openFeedOf(walk);
  await react('Laugh');
  await expectSaved(member, walk, 'laugh');
  await setFault(SERVER_URL, {member: member.id, mode: 'fail', call: '/reaction'});
  await react('Heart');
  expect(await screen.findByText('Your reaction was not saved. The server had a problem. Try again in a moment.')).toBeOnTheScreen();
  expect(shownCounts()).toEqual(['Laugh: 1, with yours']);
});

test('a refresh shows others\' reactions, and a change made on another device', async () => {
  const walk = publicWalk('A walk');
  const {author, member, services} = await openFeedOf(walk);
  await react('Bone');
  await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
  await reactAs(SERVER_URL, author, walk, 'bone');
  await reactAs(SERVER_URL, member, walk, 'heart');
  await tap('Refresh');
  await waitFor(() => expect(shownCounts()).toEqual(['Bone: 1', 'Heart: 1, with yours']));
});

test('an owner sees the reactions to their public entry', async () => {
  const walk = publicWalk('My walk');
  const owner = await signUpAuthor(SERVER_URL, 'The owner', [walk]);
  await reactAs(SERVER_URL, await signUpAuthor(SERVER_URL, 'A reader'), walk, 'fire');
  await launchSignedIn(owner);
  await openTab('Journal');
  await tap(/My walk/);
  await waitFor(() => expect(shownCounts()).toEqual(['Fire: 1']));
});
