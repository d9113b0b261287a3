import {randomUUID} from 'node:crypto';
import {editAccountOf, signUpNewcomer} from '@journal/server/testing/testApi';
import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {fillSignIn, openTab, signIn, tap} from './support/steps';

const welcome = (page) => page.getByRole('heading', {name: 'Welcome! I’m Scout.'});

test('acceptance 1: register, set a name, photo and home, see the rank, and take the tour to an empty journal', async ({page}) => {
  await page.goto('/');
  await tap(page, 'Create an account');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', {name: 'Password'}).fill('correct horse');
  await tap(page, 'Create account');
  await page.getByRole('textbox', {name: 'Display name'}).fill('Ada');
  await page.keyboard.press('Enter');

  const buffer = await sharp({create: {width: 400, height: 300, channels: 3, background: 'teal'}}).jpeg().toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a photo')]);
  await chooser.setFiles({name: 'me.jpg', mimeType: 'image/jpeg', buffer});
  await expect(page.getByTestId('name-badge')).toHaveText('Ada');
  await expect(page.locator('img:visible')).toHaveJSProperty('naturalWidth', 400);
  await tap(page, 'Continue');

  await page.getByRole('textbox', {name: 'Search for your city'}).fill('geraldton');
  await page.getByRole('button', {name: /^Geraldton, /}).first().click();
  await expect(page.getByText(/^You are #(\d+) of \1 members? in Geraldton$/)).toBeVisible();
  await expect(page.getByLabel('Map of your home').first()).toBeVisible();
  await tap(page, 'Continue');

  await expect(page).toHaveURL('/journal');
  await tap(page, 'Show me around');
  await expect(welcome(page)).not.toBeInViewport();
  await expect(page.getByRole('button', {name: /today/})).toBeInViewport();
  await tap(page, 'Next');
  const counts = page.getByText('0 followers');
  const {width} = await counts.boundingBox();
  await expect.poll(async () => (await counts.boundingBox()).width).not.toBe(width);
  await tap(page, 'Done');

  await expect(welcome(page)).toBeHidden();
  await page.reload();
  await expect(page.getByText('Log your first activity')).toBeInViewport();
  await expect(page.getByRole('button', {name: 'Ada, your profile'})).toBeVisible();
  await expect(welcome(page)).toBeHidden();
});

test("onboarding survives a reload, follows the browser's Back, and ends at the Journal", async ({page, serverUrl}) => {
  await fillSignIn(page, await signUpNewcomer(serverUrl));
  await tap(page, 'Sign in');
  await page.getByRole('textbox', {name: 'Display name'}).fill('Grace');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await tap(page, 'Continue');
  await expect(page).toHaveURL('/onboarding/photo');
  await tap(page, 'Skip');
  await expect(page).toHaveURL('/onboarding/home');
  await page.reload();
  await expect(page.getByRole('heading', {name: 'Where is home?'})).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('name-badge')).toHaveText('Grace');

  await page.goto('/map');
  await expect(page.getByRole('textbox', {name: 'Display name'})).toHaveValue('Grace');
  for (const step of [1, 2, 3]) {
    await page.getByRole('img', {name: `Step ${step} of 3`}).waitFor();
    await tap(page, 'Skip');
  }
  await expect(welcome(page)).toBeVisible();
  await expect(page).toHaveURL('/journal');
});

test('the tour goes on after a visit to each of its actions', async ({page, member, serverUrl}) => {
  await editAccountOf(serverUrl, member, {tourDone: false});
  await signIn(page, member);
  await openTab(page, 'Journal');
  const actions = {'View Scout’s profile': /\/people\//, 'Record a walk': '/tracking/walk', 'Save a favourite spot': '/favourites'};
  for (const [action, link] of Object.entries(actions)) {
    await tap(page, action);
    await expect(page).toHaveURL(link);
    await page.goBack();
  }
  await tap(page, 'Show me around');
  await tap(page, 'Skip the tour');
  await expect(welcome(page)).toBeHidden();
  await tap(page, 'Member, your profile');
  await expect(page).toHaveURL(`/people/${member.id}`);
});
