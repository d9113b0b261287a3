import {seedEntries, signUp, uploadedEntries} from '@journal/server/testing/testApi';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {openLink} from '@/components/screens/people/testing/openLink';
import {fill, launchApp, launchSignedIn, openTab, SERVER_URL, tap} from '@/testing/launchApp';
import {skipMinutes} from '@/testing/outing';
import {sampleGymSession} from '@/testing/sampleEntries';

async function openGym() {
  await tap('New entry');
  await act(async () => fireEvent.press(screen.getByLabelText('Gym')));
}

async function addExercise(name, weight) {
  await tap('Add exercise');
  await fill('Exercise name', name);
  await tap(`Add “${name}”`);
  await tap('10 reps');
  await fill('Weight (kg)', weight);
}

async function addSet(label) {
  await tap('Add set');
  await screen.findByLabelText(label);
}

test('acceptance 4 and 5: three sets of squats outlive a kill after each, total 30 reps, and put Squat first next time', async () => {
  const member = await signUp(SERVER_URL);
  await seedEntries(SERVER_URL, member, [sampleGymSession('Bench press')]);
  await launchSignedIn(member);
  await openGym();
  await addExercise('Squat', '60');
  for (const number of [1, 2, 3]) {
    await addSet(`Set ${number}, 60 kg × 10`);
    await launchApp();
    await tap(/^Return to your gym/);
  }
  expect(within(await screen.findByLabelText('Squat')).getByText('30 reps')).toBeOnTheScreen();

  skipMinutes(2);
  await tap('Finish');
  await tap('1 exercise · 3 sets · 30 reps');
  expect(screen.getAllByText('60 kg × 10')).toHaveLength(3);

  await openGym();
  await tap('Add exercise');
  expect(screen.getAllByLabelText(/, Other$/).map(({props}) => props['aria-label'] ?? props.accessibilityLabel))
    .toEqual(['Squat, Other', 'Bench press, Other']);
});

test('a doubtful weight gets a message, and sets can be repeated, corrected and removed', async () => {
  const {member} = await launchSignedIn();
  await openGym();
  await addExercise('Curl', '1,000');
  await tap('Add set');
  expect(await screen.findByText(/could mean 1000 or 1/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('1,000');

  await fill('Weight (kg)', '13,75');
  await addSet('Set 1, 13.75 kg × 10');
  await addExercise('Dips', '');
  await addSet('Set 1, Bodyweight × 10');
  await tap('Repeat last set of Curl');
  await tap('Set 2, 13.75 kg × 10');
  await tap('Remove set');
  await tap('Set 1, 13.75 kg × 10');
  const [inSheet] = screen.getAllByLabelText('Reps');
  fireEvent.changeText(inSheet, '8');
  await tap('Save set');
  await screen.findByLabelText('Set 1, 13.75 kg × 8');

  await tap('Finish');
  await tap('Save anyway');
  await waitFor(async () => expect(await uploadedEntries(SERVER_URL, member))
    .toMatchObject([{sets: [{exercise: 'Curl', weightKg: 13.75, reps: 8}, {exercise: 'Dips', weightKg: 0, reps: 10}]}]));
});

test('a session with no sets asks, and discarding it leaves nothing', async () => {
  await launchSignedIn();
  await openGym();
  await screen.findByText('Finish');
  skipMinutes(5);
  await tap('Finish');
  expect(await screen.findByText('It has no sets.')).toBeOnTheScreen();
  await tap('Discard');
  expect(await screen.findByText('Log your first activity')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Return to your/)).toBeNull();
});

test('a link to the gym starts nothing, and during a walk the gym leads back to it', async () => {
  await launchSignedIn();
  await openLink('gym');
  await screen.findByText('No session is running');
  await openLink('tracking/walk');
  await tap('Start walk');
  await screen.findByText('Pause');
  await openLink('gym');
  await screen.findByText('Finish your walk first');
  await tap('Return to your walk');
  expect(await screen.findByLabelText('Pause')).toBeOnTheScreen();
});

test('the progress charts speak their values', async () => {
  const member = await signUp(SERVER_URL);
  const sets = [62.5, 40].map((weightKg) => ({exercise: 'SQUAT', weightKg, reps: 5}));
  await seedEntries(SERVER_URL, member, [sampleGymSession('Squat'), sampleGymSession('Squat', {sets, startedAt: new Date().toISOString()})]);
  await launchSignedIn(member);
  await openTab('Journal');
  await tap('Progress');
  expect(await screen.findByLabelText(/^Sessions a week\..*: 1$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sets per muscle group. Other: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Squat\. Best: 62\.5 kg\. Today: 62\.5 kg\. .*May.*: 60 kg$/)).toBeOnTheScreen();
});
