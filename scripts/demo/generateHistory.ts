import type {GpsType} from '@journal/core/entries/entryKinds';
import type {NewEntry} from '@journal/core/entries/entrySchemas';
import {addMinutes, startOfDay, subDays} from 'date-fns';
import {Dice} from '@journal/core/testing/Dice';
import {type EntryBasics, indoorEntry} from './indoorEntry';
import {type Habit, planHomeHabits, planTripHabits} from './planHabits';
import {recordCourse} from './recordCourse';

const METRES_PER_SEC: Record<GpsType, number> = {walk: 1.4, run: 3, bike: 6.5, kayak: 1.3, wheelchair: 1.5, golf: 0.7};
const NOTES = ['Cool and still this morning.', 'Windy on the way back.', 'Easy pace, felt good.', 'Caught in the rain.', 'Legs were heavy today.'];
const TAG_LABELS = ['Coffee stop', 'Water fountain', 'Black swans', 'Good view'];
const TRIP_TOWNS = [
  {lat: -33.953, lng: 115.074}, // Margaret River
  {lat: -37.78, lng: 144.97}, // Melbourne
  {lat: 35.01, lng: 135.75}, // Kyoto
  {lat: -43.53, lng: 172.62}, // Christchurch
  {lat: 48.14, lng: 11.56}, // Munich
];
const OUTINGS_PER_TRIP = 8;
const OUTINGS_BETWEEN_TRIPS = 280;
const INDOOR_PER_OUTING = 0.15;
const LONGEST_DAYS = 3652;
/** Long enough for any outing to be over. */
const LAST_START_BEFORE_NOW_MS = 3 * 3600_000;

/** Mornings and evenings in this machine's time zone, oldest first. The last is a few hours ago. */
function planStarts(count: number, days: number, now: number, dice: Dice): number[] {
  const last = now - LAST_START_BEFORE_NOW_MS;
  return Array.from({length: count}, (_, index) => {
    if (!index) return last;
    const day = subDays(startOfDay(last), 1 + Math.floor(days * (index - 1 + dice.between(0, 2)) / count));
    return addMinutes(day, 60 * (dice.chance(0.6) ? dice.between(6, 10) : dice.between(15, 19))).getTime();
  }).sort((a, b) => a - b);
}

function outing(basics: EntryBasics, {type, origin, nextCourse}: Habit, dice: Dice): NewEntry {
  const metresPerSec = METRES_PER_SEC[type] * (1 + 0.06 * dice.bell());
  const {points, durationSec} = recordCourse({course: nextCourse(), origin, startMs: Date.parse(basics.startedAt), metresPerSec}, dice);
  const {lat, lng} = dice.pick(points);
  const tags = dice.chance(0.06) ? [{id: dice.uuid(), lat, lng, label: dice.pick(TAG_LABELS)}] : [];
  return {...basics, type, source: 'tracked', durationSec, points, tags, note: dice.chance(0.12) ? dice.pick(NOTES) : ''};
}

/**
 * A made-up member's entries, oldest first: this many outings, mostly from one door, with some indoor entries among them.
 * They are made one at a time, as 10,000 outings hold millions of points.
 */
export function* generateHistory({outings, seed = 1, now = Date.now()}: {outings: number; seed?: number; now?: number}): Generator<NewEntry> {
  const dice = new Dice(seed);
  const home = planHomeHabits(dice);
  const trips = TRIP_TOWNS.map((origin) => planTripHabits(origin, dice));
  const count = outings + Math.round(outings * INDOOR_PER_OUTING);
  let made = 0;
  for (const [index, startMs] of planStarts(count, Math.min(outings, LONGEST_DAYS), now, dice).entries()) {
    const basics = {id: dice.uuid(), startedAt: new Date(startMs).toISOString(), isPublic: dice.chance(0.2), note: ''};
    if (made >= outings * (index + 1) / count) {
      yield indoorEntry(basics, index / count, dice);
      continue;
    }
    const isAway = made % OUTINGS_BETWEEN_TRIPS >= OUTINGS_BETWEEN_TRIPS - OUTINGS_PER_TRIP;
    const habits = isAway ? trips[Math.floor(made / OUTINGS_BETWEEN_TRIPS) % trips.length]! : home;
    made++;
    yield outing(basics, dice.pickByShare(habits), dice);
  }
}
