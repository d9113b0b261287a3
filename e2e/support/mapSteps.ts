import {outingsAt} from '@journal/core/mapView/testing/outingsAt';
import {seedEntries} from '@journal/server/testing/testApi';
import type {Page} from '@playwright/test';
import {signIn} from './steps';
import {restingView} from './webMap';

/** Signs in to the Map tab, with an outing from each start. */
export async function openMap({page, serverUrl, member}, starts) {
  const outings = outingsAt(starts);
  await seedEntries(serverUrl, member, outings);
  await signIn(page, member);
  await restingView(page);
  return outings;
}

export const closestPx = (pins: {x: number; y: number}[]) =>
  Math.min(...pins.flatMap((a, i) => pins.slice(i + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y))));

/** Scrolls the open list until it has drawn the row with this name. */
export async function scrollToRow(page: Page, name: RegExp) {
  const list = page.getByRole('dialog');
  const row = list.getByRole('button', {name});
  await list.getByRole('button', {name: / at /}).first().hover();
  while (await row.count() === 0) {
    await page.mouse.wheel(0, 500);
    await page.waitForTimeout(100);
  }
  await row.scrollIntoViewIfNeeded();
  return row;
}
