import type {Fix} from '@journal/core/tracking/fixRules';
import type {Page} from '@playwright/test';

declare const window: {gps: {skipTo: (t: number) => void; emit: (position: object) => void}};

/**
 * Replaces the browser's receiver, and lets its clock run ahead, so that an hour's outing plays in seconds.
 * Playwright's own setGeolocation stamps each fix with the real time. Call it before the page loads.
 */
export async function installGps(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    const realNow = Date.now;
    const watchers = new Map();
    let nextId = 1;
    Date.now = () => realNow() + Number(sessionStorage.skippedMs ?? 0);
    // Methods, as tsx wraps a named arrow in a helper that the page lacks.
    Object.assign(navigator.geolocation, {
      watchPosition(watcher: PositionCallback) {
        watchers.set(nextId, watcher);
        return nextId++;
      },
      clearWatch(id: number) {
        watchers.delete(id);
      },
    });
    window.gps = {
      skipTo(t) {
        sessionStorage.skippedMs = Math.max(Number(sessionStorage.skippedMs ?? 0), t - realNow());
      },
      emit(position) {
        watchers.forEach((watcher) => watcher(position));
      },
    };
  });
}

export const skipMinutes = (page: Page, minutes: number) => page.evaluate((ms) => window.gps.skipTo(Date.now() + ms), minutes * 60_000);

/** Plays fixes one by one, the first of them now, and moves the clock along with them. */
export const playFixes = (page: Page, fixes: Fix[]) => page.evaluate(async (fixes) => {
  const shift = Date.now() + 1 - fixes[0]!.t;
  for (const {lat, lng, t, accuracyM} of fixes) {
    window.gps.skipTo(t + shift);
    window.gps.emit({timestamp: t + shift, coords: {latitude: lat, longitude: lng, accuracy: accuracyM}});
    await new Promise((resolve) => setTimeout(resolve));
  }
}, fixes);
