import {randomUUID} from 'node:crypto';
import {seedEntries} from '@journal/server/testing/testApi';
import {expect, test} from './support/fixtures';
import {openTab, signIn, startEntry, tap} from './support/steps';

test.use({viewport: {width: 1280, height: 800}, permissions: ['geolocation'], geolocation: {latitude: -31.93, longitude: 115.82}});

const titled = (name: string) => `${name} · Activity Tracking Social`;
const field = (page, name: string) => page.getByRole('textbox', {name});
const button = (page, name: string) => page.getByRole('button', {name, exact: true});

async function seedShave(serverUrl, member) {
  const id = randomUUID();
  const shave = {guard: 2, area: 'Beard'};
  await seedEntries(serverUrl, member, [{id, type: 'shave', source: 'manual', startedAt: new Date().toISOString(), durationSec: 0, shave}]);
  return id;
}

async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 100 && !await control.evaluate((node) => node === document.activeElement); presses++) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

test('every screen opens from its link under its own title, as a centred column', async ({page, member, serverUrl}) => {
  const screens = {
    '/journal': 'Journal',
    [`/entry/${await seedShave(serverUrl, member)}`]: 'Entry',
    '/feed': 'Feed',
    '/people': 'Find people',
    [`/people/${member.id}`]: 'Profile',
    '/favourites': 'Favourites',
    '/settings': 'Settings',
    '/settings/profile': 'Name and photo',
    '/settings/home': 'Home',
    '/tracking/run': 'Run',
    '/new/photo': 'Photo',
    '/new/shave': 'Shave',
    '/new/poker': 'Poker hand',
    '/saved-routes': 'Saved routes',
    [`/saved-routes/${randomUUID()}`]: 'Convert route',
    '/progress': 'Gym progress',
    '/gym': 'Gym',
    '/no/such/page': 'Not found',
  };
  await signIn(page, member);
  for (const [path, title] of Object.entries(screens)) {
    await page.goto(path);
    await expect(page).toHaveTitle(titled(title));
    await expect(page).toHaveURL(path);
    const column = await page.locator('.max-w-column:visible').last().boundingBox();
    expect([column.x, column.width], path).toEqual([320, 640]);
  }
  await tap(page, 'Go to your map');
  await expect(page).toHaveURL('/map');
});

test('a link opened while signed out leads there after a reload and signing in, and only that once', async ({page, member, serverUrl}) => {
  const signInByKeyboard = async () => {
    await tabTo(page, button(page, 'I already have an account'));
    await page.keyboard.press('Enter');
    await field(page, 'E-mail').fill(member.email);
    await page.keyboard.press('Enter');
    await page.keyboard.type(member.password);
    await page.keyboard.press('Enter');
  };
  const path = `/entry/${await seedShave(serverUrl, member)}`;
  await page.goto(path);
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await signInByKeyboard();
  await expect(page).toHaveURL(path);
  await expect(button(page, 'Delete entry')).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL('/map');
  await openTab(page, 'Journal');
  await tap(page, 'Settings');
  await tap(page, /^Sign out/);
  await signInByKeyboard();
  await expect(page).toHaveURL('/map');
});

test('Back and Forward retrace the screens, also after a reload, and leave no sheet behind', async ({page, member}) => {
  await signIn(page, member);
  await openTab(page, 'Journal');
  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  await page.goBack();
  await expect(page).toHaveTitle(titled('Journal'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, 'New entry');
  await page.goBack();
  await expect(page).toHaveTitle(titled('Map'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goForward();
  await tap(page, 'Progress');
  await expect(page).toHaveURL('/progress');
  await page.reload();
  await expect(page).toHaveTitle(titled('Gym progress'));
  await page.goBack();
  await expect(page).toHaveTitle(titled('Journal'));
});

test('Forward to the gym starts no session, and offers to', async ({page, member}) => {
  await signIn(page, member);
  await startEntry(page, 'Gym');
  await tap(page, 'Finish');
  await tap(page, 'Discard');
  await expect(page).toHaveURL('/journal');
  await page.goForward();
  await expect(page.getByText('No session is running')).toBeVisible();
  await tap(page, 'Start gym session');
  await expect(button(page, 'Add exercise')).toBeVisible();
});

test('Back and a reload ask before typed text is lost', async ({page, member}) => {
  await signIn(page, member);
  await startEntry(page, 'Shave');
  await field(page, 'Note').fill('Half written');
  await page.goBack();
  await tap(page, 'Keep editing');
  await expect(page).toHaveURL('/new/shave');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(field(page, 'Note')).toHaveValue('Half written');

  await page.goBack();
  await tap(page, 'Discard');
  await expect(page).toHaveURL('/map');
});

test('a reload in the moment after saving opens the Journal', async ({page, member}) => {
  await signIn(page, member);
  await startEntry(page, 'Shave');
  await page.getByRole('radio', {name: '2', exact: true}).click();
  await field(page, 'Area').fill('Beard');
  // Holds the address where it is for an instant as the form closes.
  await page.evaluate(() => void (history.replaceState = () => {}));
  await page.keyboard.press('Enter');
  await expect(page).toHaveTitle(titled('Journal'));
  await expect(page).toHaveURL('/map');
  await page.reload();
  await expect(page).toHaveURL('/journal');
  await expect(page.getByText('Beard')).toBeVisible();
});

test('the keyboard reaches only what is in view, and a sheet holds the focus and gives it back', async ({page, member}) => {
  await signIn(page, member);
  await tabTo(page, page.getByRole('tab', {name: 'Journal'}));
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/journal');
  for (let presses = 0; presses < 60; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.closest('[aria-hidden="true"]')?.textContent)).toBeUndefined();
  }

  await tabTo(page, button(page, 'New entry'));
  await page.keyboard.press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('dialog').getByRole('button').last()).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'New entry')).toBeFocused();

  await tabTo(page, button(page, 'Settings'));
  await page.keyboard.press('Enter');
  const [golf, miles] = [page.getByRole('switch', {name: 'Golf'}), page.getByRole('radio', {name: 'Miles'})];
  await tabTo(page, golf);
  await expect(golf).toHaveCSS('outline-style', 'auto');
  await page.keyboard.press('Space');
  await tabTo(page, miles);
  await page.keyboard.press('Space');
  await expect(golf).toBeChecked();
  await expect(miles).toBeChecked();
});

test("a sheet's typed text is guarded, Enter submits it, and the focus returns from its field", async ({page, member}) => {
  await signIn(page, member);
  await startEntry(page, 'Walk');
  await tap(page, /^Start/);
  await tap(page, 'Drop a tag');
  await field(page, 'Label').fill('Gate');
  await page.goBack();
  await tap(page, 'Keep editing');
  await expect(field(page, 'Label')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Drop a tag')).toBeFocused();
  await expect(page.getByRole('button', {name: /Gate/})).toBeVisible();
});
