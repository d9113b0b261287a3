import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';
import {tap} from './support/steps';

async function openProvider(page, provider) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tap(page, `Continue with ${provider}`)]);
  return popup;
}

for (const provider of ['Google', 'Apple']) {
  test(`acceptance 2: ${provider} prefills a new account's name, after two quiet cancels`, async ({page}) => {
    await page.goto('/');
    const atRest = page.locator(`[aria-label="Continue with ${provider}"][aria-busy=false]`);
    for (const cancel of [(popup) => popup.close(), (popup) => popup.getByRole('button', {name: 'Cancel'}).click({noWaitAfter: true})]) {
      await cancel(await openProvider(page, provider));
      await expect(atRest).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);
    }

    const popup = await openProvider(page, provider);
    await popup.getByLabel('E-mail').fill(`${randomUUID()}@example.com`);
    await popup.getByLabel('Name').fill('Zoë <Lee>');
    await Promise.all([popup.waitForEvent('close'), popup.getByRole('button', {name: 'Continue'}).click({noWaitAfter: true})]);
    await expect(page.getByRole('textbox', {name: 'Display name'})).toHaveValue('Zoë <Lee>');
  });
}

test('a blocked popup is explained', async ({page}) => {
  await page.addInitScript(() => window.open = () => null);
  await page.goto('/sign-in');
  await tap(page, 'Continue with Google');
  await expect(page.getByRole('alert')).toHaveText(/Allow pop-ups/);
});
