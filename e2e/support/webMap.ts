import {type Page, expect} from '@playwright/test';
import type {Viewport} from '@journal/core/geo/mercator';
import sharp from 'sharp';

/** Software WebGL on a busy machine is slow to finish a frame. */
const PATIENT = {timeout: 60_000};

const mapOf = (page: Page) => page.locator('.maplibregl-map:visible');

export const mapCanvas = (page: Page) => mapOf(page).locator('canvas');

/** The pins that can be pressed. */
export const mapPins = (page: Page) => mapOf(page).getByRole('button');

/** Waits until the camera has stopped and everything is drawn, and gives the view. */
export async function restingView(page: Page): Promise<Viewport> {
  await expect(mapOf(page)).toHaveAttribute('aria-busy', 'false', PATIENT);
  await expect(mapOf(page).locator('[inert]')).toHaveCount(0);
  return JSON.parse((await mapOf(page).getAttribute('data-view'))!);
}

/** Presses a key on the map: an arrow pans, and + and - zoom. */
export async function steerMap(page: Page, key: string): Promise<Viewport> {
  const before = JSON.stringify(await restingView(page));
  await mapCanvas(page).press(key);
  await expect(mapOf(page)).not.toHaveAttribute('data-view', before, PATIENT);
  return restingView(page);
}

/** Zooms about the centre by keyboard, until within half a level of `zoom`. */
export async function zoomMapTo(page: Page, zoom: number): Promise<Viewport> {
  let view = await restingView(page);
  while (Math.abs(view.zoom - zoom) > 0.5) view = await steerMap(page, view.zoom < zoom ? 'Equal' : 'Minus');
  return view;
}

/** The colour on screen at a point of the map. */
export async function colorAt(page: Page, {x, y}: {x: number; y: number}) {
  const box = (await mapCanvas(page).boundingBox())!;
  const shot = await page.screenshot({clip: {x: box.x + Math.floor(x), y: box.y + Math.floor(y), width: 1, height: 1}});
  return `#${(await sharp(shot).removeAlpha().raw().toBuffer()).toString('hex')}`;
}

/** The pins as drawn: their labels, counts, and centres in the window. Pins that are gliding away are left out. */
export const drawnPins = (page: Page) => mapPins(page).evaluateAll((pins) => pins.map((pin) => {
  const {x, y, width, height} = pin.getBoundingClientRect();
  const label = pin.getAttribute('aria-label')!;
  return {label, count: parseInt(label.replace(',', '')) || 1, x: x + width / 2, y: y + height / 2};
}));
