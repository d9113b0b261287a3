// What a member does in the browser. Benchmarks use these too.
import type {Page} from '@playwright/test';

export const tap = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true}).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', {name, exact: true}).click();

export async function fillSignIn(page: Page, {email, password}: {email: string; password: string}, origin = '') {
  await page.goto(`${origin}/sign-in`);
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
}

export async function signIn(page: Page, member: {email: string; password: string}, origin = '') {
  await fillSignIn(page, member, origin);
  await tap(page, 'Sign in');
  await page.getByRole('tab', {name: 'Journal'}).waitFor();
}

/** Opens the + menu and chooses a kind by its label. */
export async function startEntry(page: Page, label: string) {
  await tap(page, 'New entry');
  await page.getByRole('dialog').getByRole('button', {name: label, exact: true}).click();
}
