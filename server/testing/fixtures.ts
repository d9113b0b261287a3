import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import sharp from 'sharp';
import {signUp, type TestMember} from './testApi';

/** Calls the API as whoever holds the token, and parses a JSON reply. */
export const callerAt = (serverUrl: string, token?: string) => async (method: string, path: string, body?: unknown) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${serverUrl}/api${path.replace(/^\/api/, '')}`, {
    method,
    headers: {...token && {authorization: `Bearer ${token}`}, ...isJson && {'content-type': 'application/json'}},
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body as BodyInit,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const json = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes.toString()) : undefined;
  return {status: response.status, headers: response.headers, body: json, bytes};
};

export const blankImage = (width = 40, height = 30) => sharp({create: {width, height, channels: 3, background: 'teal'}});

export function formOf(image: Buffer) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(image)]), 'photo.jpg');
  return form;
}

export function withCalls(serverUrl: string, member: TestMember) {
  const call = callerAt(serverUrl, member.token);
  const upload = async (image?: Buffer, id = randomUUID()) => call('POST', `/media?id=${id}`, formOf(image ?? await blankImage().jpeg().toBuffer()));
  return {...member, call, upload};
}

export const joinAt = async (serverUrl: string) => withCalls(serverUrl, await signUp(serverUrl));

export const picturesIn = async (folder: string) => (await readdir(folder, {recursive: true})).filter((name) => name.endsWith('.jpg'));

const STARTED_AT = '2026-05-01T07:00:00.000Z';

export const entryOf = (type: string, fields: object = {}) =>
  ({id: randomUUID(), type, source: 'manual', startedAt: STARTED_AT, durationSec: 600, ...fields});

/** A fix a second at walking pace, with every digit that a phone gives. */
export const pointsOf = (count: number) => Array.from({length: count}, (_, index) => ({
  lat: -31.92 + index * 1e-5 + Math.sin(index) * 2e-6,
  lng: 115.8 + Math.sin(index / 300) * 2e-3 + Math.cos(index * 7) * 2e-6,
  t: Date.parse(STARTED_AT) + index * 1000,
  accuracyM: 5 + Math.sin(index / 9),
  segment: 0,
}));

export const walkOf = (fields: object = {}) => entryOf('walk', {source: 'tracked', points: pointsOf(100), ...fields});

export const shaveOf = (fields: object = {}) => entryOf('shave', {shave: {guard: 0.5, area: 'Head'}, ...fields});

export const gymOf = (fields: object = {}) =>
  entryOf('gym', {sets: [{exercise: 'Squat', muscleGroup: 'Legs', weightKg: 13.75, reps: 10}], ...fields});

export const pokerOf = (hand: object = {}) =>
  entryOf('poker', {poker: {hole: ['As', 'Ks'], board: ['Qs', 'Js', 'Ts'], streets: 'flop', outcome: 'win', amount: 12.5, ...hand}});

export const tagOf = (fields: object = {}) => ({id: randomUUID(), lat: -31.92, lng: 115.8, label: 'Swans', ...fields});

export const routeOf = (count = 20) =>
  ({id: randomUUID(), name: 'Lake loop', points: pointsOf(count).map(({lat, lng, segment}) => ({lat, lng, segment}))});
