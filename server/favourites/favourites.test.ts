import {randomUUID} from 'node:crypto';
import {LIMITS} from '@journal/core/limits';
import {favouriteSchema, foundPlacesSchema} from '@journal/core/places/placeSchemas';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {favourites} from '../db/schema/favourites';
import {serverForTests} from '../testing/serverForTests';

const {join, db} = await serverForTests();

const placeOf = (name = 'Jetty', fields = {}) => ({id: randomUUID(), name, lat: -31.92, lng: 115.8, ...fields});
const namesOf = async ({call}) => (await call('GET', '/favourites')).body.items.map(({name}) => name);
const search = async ({call}, q) =>
  foundPlacesSchema.parse((await call('GET', `/places?${new URLSearchParams({q, lat: -31.93, lng: 115.8})}`)).body).favourites;

test.each([
  ['in a city', {}, 'Perth, Western Australia, Australia'],
  ['outside one', {lat: 46.55, lng: 7.98}, 'Near Interlaken, Bern, Switzerland'],
  ['at sea', {lat: 0.5, lng: -30}, '0.5000, -30.0000'],
  ['from a search', {cityId: 4975802}, 'Maine, United States'],
])('a favourite saved %s gets its address', async (_, fields, address) => {
  const {call} = await join();
  expect(favouriteSchema.parse((await call('POST', '/favourites', placeOf(' Jetty ', fields))).body)).toMatchObject({name: 'Jetty', address});
});

test('every call can be repeated, and a late save neither undoes a rename nor revives what was deleted', async () => {
  const member = await join();
  const place = placeOf();
  const twice = async (...request) => (await Promise.all([member.call(...request), member.call(...request)])).map(({status}) => status);
  expect(await twice('POST', '/favourites', place)).toEqual([200, 200]);
  expect(await twice('PATCH', `/favourites/${place.id}`, {name: 'Pier'})).toEqual([200, 200]);
  await member.call('POST', '/favourites', place);
  expect(await namesOf(member)).toEqual(['Pier']);
  expect([await search(member, 'pier'), await search(member, 'jetty')]).toMatchObject([[{name: 'Pier'}], []]);

  expect(await twice('DELETE', `/favourites/${place.id}`)).toEqual([204, 204]);
  expect((await member.call('POST', '/favourites', place)).status).toBe(410);
  expect(await namesOf(member)).toEqual([]);
});

test('nobody else can see, find, change or take a favourite', async () => {
  const [owner, other] = [await join(), await join()];
  const place = placeOf();
  await owner.call('POST', '/favourites', place);
  expect([await namesOf(other), await search(other, 'jetty')]).toEqual([[], []]);
  expect((await other.call('PATCH', `/favourites/${place.id}`, {name: 'Mine'})).status).toBe(404);
  expect((await other.call('DELETE', `/favourites/${place.id}`)).status).toBe(404);
  expect((await other.call('POST', '/favourites', place)).status).toBe(409);
  expect(await namesOf(owner)).toEqual(['Jetty']);

  await owner.call('DELETE', '/me');
  expect(await db.$count(favourites, eq(favourites.id, place.id))).toBe(0);
});

test('the list is in order of name, and a search ignores case and accents and gives distances', async () => {
  const member = await join();
  for (const name of ['Zoo café', 'Decaf stand', 'CAFÉ Élan', '<b>100%</b> 🐕', '東京タワー']) await member.call('POST', '/favourites', placeOf(name));
  const found = async (q) => (await search(member, q)).map(({name}) => name);
  expect((await namesOf(member)).filter((name) => /caf/i.test(name))).toEqual(['CAFÉ Élan', 'Decaf stand', 'Zoo café']);
  expect(await found(' caf')).toEqual(['CAFÉ Élan', 'Zoo café', 'Decaf stand']);
  expect(await found('elan, perth')).toEqual(['CAFÉ Élan']);
  expect([await found('🐕'), await found('タワー'), await found('%')]).toEqual([['<b>100%</b> 🐕'], ['東京タワー'], []]);
  expect((await search(member, 'zoo'))[0].distanceM).toBeCloseTo(1112, 0);
});

test.each([
  ['a blank name', placeOf(' '), 'name'],
  ['a long name', placeOf('x'.repeat(101)), 'name'],
  ['a place off the earth', placeOf('Jetty', {lng: 181}), 'lng'],
  ['an unknown city', placeOf('Jetty', {cityId: 7}), 'cityId'],
])('%s is a 422 that names the field', async (_, place, field) => {
  const {status, body} = await (await join()).call('POST', '/favourites', place);
  expect([status, Object.keys(body.errors)]).toEqual([422, [field]]);
});

test('one favourite past the limit is refused, but a repeat of the last is not', async () => {
  const {id: ownerId, call} = await join();
  await db.insert(favourites).values(Array.from({length: LIMITS.favourites - 1}, () => ({...placeOf(), ownerId, address: '', words: ''})));
  const last = placeOf();
  expect([(await call('POST', '/favourites', last)).status, (await call('POST', '/favourites', last)).status]).toEqual([200, 200]);
  const {status, body} = await call('POST', '/favourites', placeOf());
  expect([status, body.errors.favourites]).toEqual([422, 'You can keep at most 1,000 favourites. Delete one first']);
});
