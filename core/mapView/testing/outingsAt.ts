import {randomUUID} from 'node:crypto';
import {moved} from '../../testing/moved';

const DAY_MS = 86_400_000;
const LATEST = Date.parse('2025-06-20T12:00:00Z');

export const DOOR = {lat: -31.9255, lng: 115.8125};

export const offsetBy = (eastM: number, northM: number, from = DOOR) => moved(from, eastM, northM);

/** A straight 400 m outing from each start, a day apart and newest first. Its note is "Outing <its place in the list>". */
export const outingsAt = (starts) => starts.map(({lat, lng, type = 'run', bearing}, index) => {
  const startedAt = LATEST - index * DAY_MS;
  const angle = (bearing ?? index * 137.5) * Math.PI / 180;
  const points = [0, 200, 400].map((metres) =>
    ({...offsetBy(metres * Math.sin(angle), metres * Math.cos(angle), {lat, lng}), t: startedAt + metres * 500, accuracyM: 5, segment: 0}));
  return {id: randomUUID(), type, source: 'tracked', startedAt: new Date(startedAt).toISOString(), durationSec: 200, note: `Outing ${index}`, points};
});

export const pileOf = (count: number, start = {}) => Array.from({length: count}, () => ({...DOOR, ...start}));

/** Three walks and two runs, as the two hard cases of five starts in one place. */
export const FIVE_STARTS = Object.entries({
  'spread over 20 m': [[0, 0], [9, 3], [-8, 5], [2, -9], [3, 1]],
  'that are identical': [[0, 0], [0, 0], [0, 0], [0, 0], [0, 0]],
}).map(([name, offsets]) => ({name, starts: offsets.map(([east, north], i) => ({...offsetBy(east, north), type: i < 3 ? 'walk' : 'run'}))}));
