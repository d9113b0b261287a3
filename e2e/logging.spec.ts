import {randomUUID} from 'node:crypto';
import {ENTRY_KINDS} from '@journal/core/entries/entryKinds';
import {fixesNorth} from '@journal/core/tracking/testing/fixesNorth';
import {seedEntries, uploadedEntries} from '@journal/server/testing/testApi';
import {expectAccessible} from './support/expectAccessible';
import {expect, test} from './support/fixtures';
import {openTab, signIn, startEntry, tap} from './support/steps';

const ROYAL_FLUSH = ['Ace', 'King', 'Queen', 'Jack', 'Ten'].map((rank) => `${rank} of spades`);

const LAST_MAY = '2026-05-04T07:00:00Z';
const pastEntry = (fields) => ({id: randomUUID(), source: 'tracked', startedAt: LAST_MAY, durationSec: 900, ...fields});
const gymSession = (exercise, fields = {}) => pastEntry({type: 'gym', sets: [{exercise, weightKg: 60, reps: 10}], ...fields});

const choose = (page, name) => page.getByRole('radio', {name, exact: true}).click();
const type = (page, name, text) => page.getByRole('textbox', {name, exact: true}).fill(text);
const cards = (page) => page.getByRole('article');

async function startExercise(page, name, weight) {
  await startEntry(page, 'Gym');
  await tap(page, 'Add exercise');
  await type(page, 'Exercise name', name);
  await tap(page, `Add “${name}”`);
  await tap(page, '10 reps');
  await type(page, 'Weight (kg)', weight);
}

async function addSet(page, number) {
  await tap(page, 'Add set');
  await page.getByRole('button', {name: `Set ${number},`}).waitFor();
}

async function finishShortSession(page) {
  await tap(page, 'Finish');
  await tap(page, 'Save anyway');
}

async function logShave(page) {
  await startEntry(page, 'Shave');
  await choose(page, '0.5');
  await type(page, 'Area', 'Beard');
  await page.getByRole('button', {name: 'Save', exact: true}).dblclick();
}

test('acceptance 4 and 5: three sets of squats outlive reloads, total 30 reps, and put Squat first next time', async ({page, member, serverUrl}) => {
  await seedEntries(serverUrl, member, [gymSession('Bench press')]);
  await signIn(page, member);
  await startExercise(page, 'Squat', '60');
  for (const number of [1, 2, 3]) {
    await addSet(page, number);
    await page.reload();
  }
  await expect(page.getByRole('group', {name: 'Squat'}).getByText('30 reps')).toBeVisible();
  await expectAccessible(page);
  await finishShortSession(page);

  await expect(cards(page).getByText('60 kg × 10')).toHaveCount(0);
  await tap(page, '1 exercise · 3 sets · 30 reps');
  await expect(cards(page).getByText('60 kg × 10')).toHaveCount(3);
  await expectAccessible(page);

  await startEntry(page, 'Gym');
  await tap(page, 'Add exercise');
  await expect(page.getByRole('dialog').getByRole('button', {name: /Other/})).toHaveText([/Squat/, /Bench press/]);
});

test('acceptance 6: As Ks Qs Js Ts is a royal flush, and the ace cannot be picked again', async ({page, member}) => {
  await signIn(page, member);
  await startEntry(page, 'Poker');
  for (const card of ROYAL_FLUSH) await tap(page, card);
  await expect(page.getByRole('status').filter({hasText: 'Royal flush'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Ace of spades', exact: true})).toBeDisabled();
  await expect(page.getByRole('radio', {name: 'Preflop'})).toBeDisabled();
  await expectAccessible(page);
});

test('acceptance 12: with location denied, a shave is saved, and once on a double tap', async ({page, member, serverUrl, context}) => {
  await context.grantPermissions([]);
  await signIn(page, member);
  await startEntry(page, 'Walk');
  await expect(page.getByText(/browser’s settings for this site/)).toBeVisible();
  await page.goBack();
  await logShave(page);
  await expect.poll(() => uploadedEntries(serverUrl, member)).toMatchObject([{shave: {guard: 0.5, area: 'Beard'}}]);
  await page.goto('/journal');
  await expect(cards(page)).toHaveCount(1);
});

test.describe('in Brisbane', () => {
  test.use({timezoneId: 'Australia/Brisbane'});

  test('acceptance 8: a saved route becomes a 45-minute ride at 9:00 yesterday, with its path and dot', async ({page, member, serverUrl}) => {
    const walk = pastEntry({type: 'walk', points: fixesNorth(400, Date.parse(LAST_MAY))});
    await seedEntries(serverUrl, member, [walk]);
    await signIn(page, member);
    await page.goto(`/entry/${walk.id}`);
    await tap(page, 'Save as route');
    await type(page, 'Route name', 'River loop');
    await tap(page, 'Save route');
    await tap(page, 'Saved as a route, River loop');

    await tap(page, 'Convert River loop to an activity');
    await page.getByRole('dialog').getByRole('heading').waitFor();
    await page.mouse.click(195, 120);
    await expect(page.getByRole('dialog')).toBeHidden();

    const yesterday = new Date(Date.now() - 86_400_000).toLocaleDateString('sv', {timeZone: 'Australia/Brisbane'});
    await tap(page, 'Convert River loop to an activity');
    await choose(page, 'Bike');
    await type(page, 'Duration (minutes)', '45');
    await page.getByLabel('Date and time').fill(`${yesterday}T09:00`);
    await tap(page, 'Add to journal');

    await expect(cards(page).first()).toContainText(/Bike.*Yesterday.*09:00.*45:00/);
    if (await page.getByRole('button', {name: / 1 \w+, today/}).isVisible()) await tap(page, 'Previous month');
    const dot = page.getByRole('button', {name: new RegExp(` ${Number(yesterday.slice(8))} \\w+, Bike, First ride`)}).getByTestId('day-dot');
    await expect(dot).toHaveCSS('background-color', `rgb(${[...Buffer.from(ENTRY_KINDS.bike.color.slice(1), 'hex')].join(', ')})`);

    await expect.poll(() => uploadedEntries(serverUrl, member)).toHaveLength(2);
    const {id} = (await uploadedEntries(serverUrl, member)).find((entry) => entry.type === 'bike');
    const ride = await (await fetch(`${serverUrl}/api/entries/${id}`, {headers: {authorization: `Bearer ${member.token}`}})).json();
    expect(Date.parse(ride.startedAt)).toBe(Date.parse(`${yesterday}T09:00+10:00`));
    expect(ride.points).toMatchObject(walk.points.map(({lat, lng}) => ({lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6)})));
  });

  test('a session at 06:00 on Monday is on that day in the calendar and in that week in Progress', async ({page, member, serverUrl}) => {
    await seedEntries(serverUrl, member, [gymSession('Squat', {startedAt: '2026-06-07T20:00:00Z'})]);
    await page.clock.install({time: new Date('2026-06-20T02:00:00Z')});
    await signIn(page, member);
    await openTab(page, 'Journal');
    await expect(page.getByRole('button', {name: 'Monday 8 June, Gym, First gym session'})).toBeVisible();
    await tap(page, 'Progress');
    await expect(page.getByRole('img', {name: /Week of 1 Jun: 0\. Week of 8 Jun: 1\./})).toBeVisible();
    await expect(page.getByRole('img', {name: 'Squat. Best: 60 kg. Mon 8 Jun: 60 kg'})).toBeVisible();
    await expectAccessible(page);
  });
});

test('each kind logged offline syncs later, and is whole on a second device', async ({page, member, serverUrl, context, browser}) => {
  await signIn(page, member);
  await openTab(page, 'Journal');
  await page.getByText('Log your first activity').waitFor();
  await context.setOffline(true);

  await startExercise(page, 'Curl', '13,75');
  await addSet(page, 1);
  await finishShortSession(page);

  await startEntry(page, 'Shave');
  await choose(page, '2');
  await type(page, 'Area', 'Head');
  await tap(page, 'Save');

  await startEntry(page, 'Poker');
  for (const card of ROYAL_FLUSH) await tap(page, card);
  await choose(page, 'Win');
  await type(page, 'Amount', '1 250,5');
  await tap(page, 'Save');

  await startEntry(page, 'Photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await chooser.setFiles('app/assets/icon.png');
  await page.getByRole('img', {name: 'Photo 1'}).waitFor();
  await type(page, 'Note', '<i>Sunset</i>');
  await tap(page, 'Save');

  await expect(page.getByText('pending sync')).toHaveCount(4);
  expect(await uploadedEntries(serverUrl, member)).toEqual([]);
  await context.setOffline(false);
  await expect(page.getByText('pending sync')).toHaveCount(0);

  const second = await browser.newPage();
  await signIn(second, member, serverUrl);
  await openTab(second, 'Journal');
  await expect(cards(second).first()).toContainText('<i>Sunset</i>');
  await expect.poll(() => cards(second).locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await tap(second, 'Royal flush · Won 1,250.50');
  await expect(cards(second).getByRole('img', {name: /of spades/})).toHaveCount(5);
  await expect(second.getByText('Head · Guard 2')).toBeVisible();
  await tap(second, '1 exercise · 1 set · 10 reps');
  await expect(second.getByText('13.75 kg × 10')).toBeVisible();
  await second.close();
});

test('on small phones the deck fills its rows, and a long exercise name leaves its total on one line', async ({page, member}) => {
  await signIn(page, member);
  await page.goto('/new/poker');
  const boxOf = (name) => page.getByRole('button', {name, exact: true}).boundingBox();
  for (const [width, lastInRow] of [[320, 'Ten'], [360, 'Eight']] as const) {
    await page.setViewportSize({width, height: 568});
    await expect.poll(async () => {
      const [first, last] = [await boxOf('Ace of spades'), await boxOf(`${lastInRow} of spades`)];
      return [last.y - first.y, last.x + last.width + first.x];
    }).toEqual([0, expect.closeTo(width, 0)]);
  }

  await page.goto('/journal');
  await startExercise(page, 'Single-leg Romanian deadlift with a band', '20');
  await addSet(page, 1);
  expect((await page.getByText('10 reps', {exact: true}).boundingBox()).width).toBeGreaterThan(50);
});
