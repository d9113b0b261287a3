// Members to follow. Like testApi, it imports nothing of the server.
import {randomUUID} from 'node:crypto';
import {editAccountOf, followAs, seedEntries, signUp} from './testApi';

const HOUR_MS = 3_600_000;
const NEWEST = Date.parse('2026-05-04T07:00:00Z');

/** A public walk due north, with a point every 11 m. */
export function publicWalk(note: string, {hoursAgo = 0, pointCount = 60} = {}) {
  const start = NEWEST - hoursAgo * HOUR_MS;
  const points = Array.from({length: pointCount}, (_, index) => ({lat: 48.85 + index / 10_000, lng: 2.35, t: start + index * 8_000}));
  const startedAt = new Date(start).toISOString();
  return {id: randomUUID(), type: 'walk', source: 'tracked', isPublic: true, note, startedAt, durationSec: pointCount * 8, points};
}

export async function signUpAuthor(serverUrl: string, displayName: string, entries: object[] = []) {
  const author = await signUp(serverUrl);
  await editAccountOf(serverUrl, author, {displayName});
  await seedEntries(serverUrl, author, entries);
  return author;
}

/** A member who follows B, with the walks "B1" to "B50" an hour apart, and C, with "C1" and "C2" at these ages. */
export async function signUpReaderOfTwo(serverUrl: string, hoursAgoOfC: number[]) {
  const reader = await signUp(serverUrl);
  const ages = {B: Array.from({length: 50}, (_, index) => index), C: hoursAgoOfC};
  for (const [name, hours] of Object.entries(ages)) {
    const walks = hours.map((hoursAgo, index) => publicWalk(`${name}${index + 1}`, {hoursAgo}));
    await followAs(serverUrl, reader, await signUpAuthor(serverUrl, `Member ${name}`, walks));
  }
  return reader;
}

const notesOfB = (from: number, to: number) => Array.from({length: to - from + 1}, (_, index) => `B${from + index}`);

/** Ages for C's walks, and the order in which that reader's whole feed must come. */
export const FEEDS_OF_TWO = [
  {when: 'among the newest', hoursAgoOfC: [0.5, 1.5], order: ['B1', 'C1', 'B2', 'C2', ...notesOfB(3, 50)]},
  {when: 'older than all of B\'s', hoursAgoOfC: [100, 101], order: [...notesOfB(1, 3), 'C1', ...notesOfB(4, 6), 'C2', ...notesOfB(7, 50)]},
];

/** Texts that a page could take for something else. Each fits a name's 40 characters. */
export const AWKWARD_TEXTS = ['<img src=x onerror=alert(1)><b>Bold</b>', '🏃‍♀️🐕🇦🇺', 'عدّاء الصباح الباكر 12', 'W'.repeat(40)];
