import {foldText} from '@journal/core/input/foldText';
import {cityRankSchema, citySchema, foundPlacesSchema} from '@journal/core/places/placeSchemas';
import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {members} from '../db/schema/members';
import {serverForTests} from '../testing/serverForTests';

const {join, db} = await serverForTests();
const visitor = await join();

const ZURICH = {lat: 47.36667, lng: 8.55, cityId: 2657896};
const PARIS = {lat: 48.85341, lng: 2.3488, cityId: 2988507};

const search = async (q, {call} = visitor, from = {}) =>
  foundPlacesSchema.parse((await call('GET', `/places?${new URLSearchParams({q, ...from})}`)).body);

describe('city search', () => {
  test.each([
    ['São Paulo, São Paulo, Brazil', ['sao paulo', 'SÃO PAULO', 'Sa\u0303o\u00a0Paulo', 'sao-paulo', 'sao  paulo\r\n']],
    ['Zürich, Zurich, Switzerland', ['ZURICH', 'Zuerich', 'zür', '\ufeffZürich', '"Zürich"', 'ｚｕｒｉｃｈ', 'Zürich; CH']],
    ['Munich, Bavaria, Germany', ['München', 'münch', 'muenchen', 'munich\tgermany']],
    ['Łódź, Łódź Voivodeship, Poland', [' lodz ', 'ŁÓDŹ']],
    ['Paris, Île-de-France, France', ['paris', 'paris, france', 'Paris (France)', 'paris,fr', 'paris,']],
    ['Paris, Texas, United States', ['paris tx', 'Paris, Texas, USA']],
    ['Portland, Maine, United States', ['portland maine', 'Portland, ME', 'portland mai']],
    ['Portland, Oregon, United States', ['portland']],
    ['Perth, Western Australia, Australia', ['perth wa']],
    ['London, England, United Kingdom', ['london uk']],
    ['New York City, New York, United States', ['new york', 'New York, N.Y.', 'nyc']],
    ['St. Louis, Missouri, United States', ['st louis', 'Saint Louis', 'St. Louis']],
    ["St. John's, Newfoundland and Labrador, Canada", ['st johns', 'St. John’s']],
    ['Rome, Lazio, Italy', ['roma']],
    ['Bath, England, United Kingdom', ['bath']],
    ['Las Vegas, Nevada, United States', ['vegas']],
    ['Tokyo, Tokyo, Japan', ['東京']],
    ['Moscow, Moscow, Russia', ['МОСКВА']],
  ])('finds %s first', async (expected, spellings) => {
    for (const typed of spellings) {
      const [first] = (await search(typed)).cities;
      expect([typed, `${first?.name}, ${first?.address}`]).toEqual([typed, expected]);
    }
  });

  test.each([['s', 'Shanghai'], ['per', 'Perth']])('%j gives ten different cities that begin so, from %s down', async (typed, largest) => {
    const {cities} = await search(typed);
    expect(new Set(cities.map(({id}) => id)).size).toBe(10);
    expect(cities.filter(({name}) => !foldText(name).startsWith(typed))).toEqual([]);
    expect(cities[0].name).toBe(largest);
  });

  test.each(['', '  ', '%', '_', '...', 'qqqzzz', 'paris, japan'])('%j finds nothing', async (typed) => {
    expect(await search(typed)).toEqual({favourites: [], cities: []});
  });

  test('no text earns a 500', async () => {
    await fc.assert(fc.asyncProperty(fc.string({unit: 'binary', maxLength: 8}), async (q) => {
      expect([200, 422]).toContain((await visitor.call('GET', `/places?${new URLSearchParams({q})}`)).status);
    }), {seed: 5, numRuns: 100});
  });

  test.each([
    ['/places', 'q'],
    [`/places?q=${'a'.repeat(101)}`, 'q'],
    ['/places?q=a&lat=1', 'lng'],
    ['/places?q=a&lat=&lng=1', 'lat'],
    ['/places?q=a&lat=91&lng=1', 'lat'],
    ['/places/city?lat=1&lng=east', 'lng'],
    ['/me/rank?cityId=1.5', 'cityId'],
  ])('%s is a 422 that names %s', async (path, field) => {
    const {status, body} = await visitor.call('GET', path);
    expect([status, Object.keys(body.errors)]).toEqual([422, [field]]);
  });

  test('distances are from the position, or else from home, or else absent', async () => {
    const member = await join();
    const toParis = async (from) => (await search('paris', member, from)).cities[0].distanceM;
    expect(await toParis()).toBeNull();
    await member.call('PATCH', '/me', {home: ZURICH});
    expect(await toParis() / 1000).toBeCloseTo(489, 0);
    expect(await toParis({lat: 51.50853, lng: -0.12574}) / 1000).toBeCloseTo(344, 0);
  });
});

test.each([
  ['Times Square', 40.758, -73.9855, 'New York City'],
  ['Oakland, across the bay from a larger city', 37.8, -122.27, 'Oakland'],
  ['the Jungfrau', 46.55, 7.98, 'Interlaken'],
  ['Taveuni, across the date line', -16.9, -179.95, 'Labasa'],
])('the city suggested for %s', async (_, lat, lng, name) => {
  expect(citySchema.parse((await visitor.call('GET', `/places/city?lat=${lat}&lng=${lng}`)).body).name).toBe(name);
});

describe('home', () => {
  test('a home names its city, and an unknown id changes nothing', async () => {
    const {call} = await join();
    expect((await call('PATCH', '/me', {home: ZURICH})).body).toMatchObject({home: ZURICH, city: 'Zürich'});
    const refused = await call('PATCH', '/me', {displayName: 'Ann', home: {...PARIS, cityId: 7}});
    expect([refused.status, Object.keys(refused.body.errors)]).toEqual([422, ['home.cityId']]);
    expect((await call('GET', '/me')).body).toMatchObject({displayName: 'Member', home: ZURICH, city: 'Zürich'});
    expect((await call('PATCH', '/me', {home: null})).body).toMatchObject({home: null, city: null});
  });

  test('what 0.1.0 stored opens, whether or not the list has its id', async () => {
    const {id, call} = await join();
    const store = (homeCityId) => db.update(members).set({homeLat: 1, homeLng: 2, homeCityId}).where(eq(members.id, id));
    await store(ZURICH.cityId);
    expect((await call('GET', '/me')).body.city).toBe('Zürich');

    await store(7);
    const home = {lat: 1, lng: 2, cityId: 7};
    expect((await call('GET', '/me')).body).toMatchObject({home, city: null});
    expect((await call('PATCH', '/me', {home, units: 'mi'})).body).toMatchObject({home, units: 'mi'});
    expect((await call('GET', '/me/rank')).status).toBe(404);
    expect((await call('PATCH', '/me', {home: PARIS})).body.city).toBe('Paris');
  });
});

describe('rank', () => {
  const rankOf = async ({call}, query = '') => cityRankSchema.parse((await call('GET', `/me/rank${query}`)).body);
  const moveTo = ({call}, cityId) => call('PATCH', '/me', {home: {lat: 0, lng: 0, cityId}});

  test('goes by sign-up, not by arrival, and keeps cities of one name apart', async () => {
    const [maine, oregon] = [4975802, 5746545];
    const [first, second, third, elsewhere] = [await join(), await join(), await join(), await join()];
    expect((await first.call('GET', '/me/rank')).status).toBe(404);
    await moveTo(elsewhere, oregon);
    await moveTo(third, maine);
    expect(await rankOf(second, `?cityId=${maine}`)).toEqual({city: 'Portland', rank: 1, memberCount: 2});
    expect(await rankOf(third)).toMatchObject({rank: 1, memberCount: 1});

    await moveTo(second, maine);
    await moveTo(first, maine);
    expect(await rankOf(third)).toMatchObject({rank: 3, memberCount: 3});
    await first.call('DELETE', '/me');
    expect(await rankOf(third)).toMatchObject({rank: 2, memberCount: 2});
  });

  test('members who signed up at the same instant have different ranks', async () => {
    const twins = [await join(), await join()];
    for (const {id} of twins) {
      await db.update(members).set({createdAt: new Date(0), homeLat: 0, homeLng: 0, homeCityId: 2063523}).where(eq(members.id, id));
    }
    expect([(await rankOf(twins[0])).rank, (await rankOf(twins[1])).rank].sort()).toEqual([1, 2]);
  });
});
