import {GPS_TYPES} from '../../entries/entryKinds';
import type {Position} from '../../geo/position';
import type {Start} from '../pinTypes';

const TOWN = {lat: 48.137, lng: 11.575};
const METRES_PER_DEGREE = 111_195;

type Random = () => number;

function seededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = state + 0x9e3779b9 | 0;
    const mixed = Math.imul(state ^ state >>> 16, 0x21f0aaad);
    const remixed = Math.imul(mixed ^ mixed >>> 15, 0x735a2d97);
    return ((remixed ^ remixed >>> 15) >>> 0) / 2 ** 32;
  };
}

export const moved = ({lat, lng}: Position, eastM: number, northM: number): Position => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lng: lng + eastM / METRES_PER_DEGREE / Math.cos(lat * Math.PI / 180),
});

function scattered(centre: Position, deviationM: number, random: Random): Position {
  const distanceM = deviationM * Math.sqrt(-2 * Math.log(1 - random()));
  const bearing = 2 * Math.PI * random();
  return moved(centre, distanceM * Math.sin(bearing), distanceM * Math.cos(bearing));
}

function makeStarts(count: number, random: Random, place: () => Position): Start[] {
  const starts = Array.from({length: count}, () => ({
    id: 'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16)),
    ...place(),
    type: GPS_TYPES[Math.floor(random() ** 2 * GPS_TYPES.length)],
  }));
  // As they reach the app.
  return JSON.parse(JSON.stringify(starts));
}

/** 60% from one door, 25% from eight other haunts, 10% around town and 5% on trips, each with a GPS error. */
export function oneMemberStarts(count: number, seed: number): Start[] {
  const random = seededRandom(seed);
  const haunts = Array.from({length: 8}, () => scattered(TOWN, 4_000, random));
  const trips = Array.from({length: 20}, () => ({lat: random() * 110 - 50, lng: random() * 340 - 170}));
  const anyOf = (places: Position[]): Position => places[Math.floor(random() * places.length)]!;
  return makeStarts(count, random, () => {
    const share = random();
    if (share < 0.6) return scattered(TOWN, 10, random);
    if (share < 0.85) return scattered(anyOf(haunts), 15, random);
    return share < 0.95 ? scattered(TOWN, 5_000, random) : scattered(anyOf(trips), 2_000, random);
  });
}

/** An even spread over a square of 20 km. */
export function cityStarts(count: number, seed: number): Start[] {
  const random = seededRandom(seed);
  return makeStarts(count, random, () => moved(TOWN, (random() - 0.5) * 20_000, (random() - 0.5) * 20_000));
}
