// Shared by the test of the limits and by their benchmark.
import {LIMITS} from '@journal/core/limits';
import type {Photo} from '@journal/core/media/mediaUrl';
import {blankImage, entryOf, gymOf, pointsOf, pokerOf, routeOf, shaveOf, tagOf, walkOf} from './fixtures';

const times = <Item>(length: number, make: (index: number) => Item) => Array.from({length}, (_, index) => make(index));

/** A limit, the call that has it, and a body with that many. */
export const countedLimits = (photo: Photo): [name: string, limit: number, path: string, make: (count: number) => object][] => [
  ['100,000 points', LIMITS.pointsPerEntry, '/entries', (count) => walkOf({points: pointsOf(count)})],
  ['100,000 points', LIMITS.pointsPerEntry, '/saved-routes', routeOf],
  ['500 tags', LIMITS.tagsPerEntry, '/entries', (count) => walkOf({tags: times(count, () => tagOf())})],
  ['500 sets', LIMITS.setsPerEntry, '/entries', (count) => gymOf({sets: times(count, (at) => ({exercise: `Lift ${at}`, weightKg: 1, reps: 1}))})],
  ['20 photos', LIMITS.photosPerEntry, '/entries', (count) => entryOf('photo', {photos: times(count, () => photo)})],
  ['2,000 characters', LIMITS.noteLength, '/entries', (count) => shaveOf({note: 'x'.repeat(count)})],
];

/** At every limit of a walk at once. Its texts are made of the marks that the server counts before it parses. */
export const fullestWalk = (photo: Photo) => walkOf({
  isPublic: true,
  note: ''.padEnd(LIMITS.noteLength, '{[,'),
  points: pointsOf(LIMITS.pointsPerEntry),
  tags: times(LIMITS.tagsPerEntry, () => tagOf({label: ''.padEnd(LIMITS.tagLabelLength, '{[,'), photoUrl: photo.url})),
});

const withField = (entry: object, field: string, json: () => string) => () =>
  JSON.stringify(entry, (key, value) => key === field ? 'HERE' : value).replace('"HERE"', json);
const listOf = (item: string, count: number) => `[${`${item},`.repeat(count - 1)}${item}]`;

/** Bodies for `POST /entries` that cost far more to refuse than to send, unless the server takes care. */
export const COSTLY_ENTRIES: [name: string, status: number, make: () => string][] = [
  ['7 million empty points', 413, withField(walkOf(), 'points', () => listOf('{}', 7_000_000))],
  ['5 million nested lists', 413, withField(walkOf(), 'points', () => '['.repeat(5_000_000) + ']'.repeat(5_000_000))],
  ['a note of 30 MB', 413, withField(shaveOf({note: ''}), 'note', () => `"${'x'.repeat(30_000_000)}"`)],
  ['a note of 5 million accents', 422, withField(shaveOf({note: ''}), 'note', () => `"a${'\u0301\u0316'.repeat(2_500_000)}"`)],
  ['100,000 empty points', 422, withField(walkOf(), 'points', () => listOf('{}', 100_000))],
  ['100,000 points out of range', 422, withField(walkOf(), 'points', () => listOf('{"lat":91,"lng":181,"t":-1,"segment":-1}', 100_000))],
  ...([
    ['points', walkOf()], ['tags', walkOf({tags: []})], ['sets', gymOf()], ['photos', entryOf('photo', {photos: []})], ['board', pokerOf()],
  ] as const).map(([field, entry]): [string, number, () => string] =>
    [`900,000 numbers for ${field}`, 422, withField(entry, field, () => listOf('1', 900_000))]),
];

/** A limit of `POST /media`, and a picture that is at it or, with `extra`, past it. */
export const PHOTO_LIMITS: [name: string, make: (extra: number) => Promise<Buffer>][] = [
  ['20 MB', async (extra) => Buffer.concat([await blankImage().jpeg().toBuffer()], LIMITS.photoBytes + extra)],
  ['100 megapixels', (extra) => blankImage(10_000 + extra, LIMITS.photoPixels / 10_000).jpeg({optimiseCoding: false}).toBuffer()],
];
