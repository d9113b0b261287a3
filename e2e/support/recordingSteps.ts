import type {Page} from '@playwright/test';
import {startEntry, tap} from './steps';

/** From a tab to a running session. */
export async function startOuting(page: Page, label: string) {
  await startEntry(page, label);
  await tap(page, /^Start /);
  await page.getByRole('button', {name: 'Pause'}).waitFor();
}

export async function finishAndSave(page: Page) {
  await tap(page, 'Finish');
  await tap(page, 'Save');
  await page.getByRole('article').first().waitFor();
}
