import {setFault} from '@journal/server/testing/testApi';
import {expect, test} from './support/fixtures';
import {fillSignIn, openTab, signIn, tap} from './support/steps';

test('a slow sign-in shows a spinner, then times out with Retry', async ({page, member, serverUrl}) => {
  await setFault(serverUrl, {member: member.email, mode: 'slow', delayMs: 60_000, times: 1});
  await fillSignIn(page, member);
  await tap(page, 'Sign in');
  await expect(page.getByRole('button', {name: 'Sign in'})).toHaveAttribute('aria-busy', 'true');
  await tap(page, 'Retry');
  await expect(page.getByRole('tab', {name: 'Journal'})).toBeVisible();
});

test('acceptance 9: golf appears in the + menu once it is turned on', async ({page, member}) => {
  await signIn(page, member);
  await openTab(page, 'Journal');
  await tap(page, 'New entry');
  await expect(page.getByRole('button', {name: 'Gym'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Golf'})).toBeHidden();
  await page.keyboard.press('Escape');

  await tap(page, 'Settings');
  const golf = page.getByRole('switch', {name: 'Golf'});
  await expect(golf).not.toBeChecked();
  await golf.click();
  await expect(golf).toBeChecked();
  await page.goBack();
  await tap(page, 'New entry');
  await expect(page.getByRole('button', {name: 'Golf'})).toBeVisible();
});
