import {fixesNorth} from '@journal/core/tracking/testing/fixesNorth';
import {phoneLocation} from './phoneLocation';

const realNow = Date.now;
let skippedMs = 0;
let walkedM = 0;

beforeEach(() => {
  skippedMs = 0;
  walkedM = 0;
  Date.now = () => realNow() + skippedMs;
});

export const skipMinutes = (minutes: number) => void (skippedMs += minutes * 60_000);

/** Walks on north at 2 m/s, moving the clock with it, and delivers the fixes as one batch. */
export function walk(metres: number) {
  const fixes = fixesNorth(metres, Date.now() + 1, walkedM);
  walkedM += metres;
  skippedMs += metres * 500 + 1;
  return phoneLocation.move(fixes);
}
