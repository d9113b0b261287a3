import {metresBetween} from '@journal/core/geo/metresBetween';
import {decodeLine} from '@journal/core/lines/decodeLine';
import {sharedEntrySchema} from '@journal/core/people/peopleSchemas';
import {expect, test} from 'vitest';
import {entryOf, pointsOf, tagOf, walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';

const {join, asNobody} = await serverForTests();
const [owner, reader] = [await join(), await join()];

const PICTURES = ['portrait', 'routeImage', 'tagAtDoor', 'tagAtFinish', 'tagOnTheWay', 'publicPhoto', 'privatePhoto', 'privateTag', 'unused'];
const photos = {};
for (const name of PICTURES) photos[name] = (await owner.upload()).body;

const points = pointsOf(1000);
const tagAt = (index, name) => tagOf({lat: points[index].lat, lng: points[index].lng, label: name, photoUrl: photos[name].url});
const tags = [tagAt(50, 'tagAtDoor'), tagAt(500, 'tagOnTheWay'), tagAt(950, 'tagAtFinish')];
const walk = walkOf({isPublic: true, points, tags, routeImageUrl: photos.routeImage.url});
const album = entryOf('photo', {isPublic: true, photos: [photos.publicPhoto]});
const secrets = [walkOf({points, tags: [tagAt(500, 'privateTag')]}), entryOf('photo', {photos: [photos.privatePhoto, photos.publicPhoto]})];
for (const entry of [walk, album, ...secrets]) await owner.call('POST', '/entries', entry);
await owner.call('PATCH', '/me', {displayName: 'Owner', photoUrl: photos.portrait.url});
await reader.call('PUT', `/follows/${owner.id}`);

const placesIn = (value) => value instanceof Object
  ? [...'lat' in value ? [value] : [], ...decodeLine(value.line ?? []).flat(), ...Object.values(value).flatMap(placesIn)]
  : [];

async function readablePictures({call}) {
  const statuses = await Promise.all(PICTURES.map(async (name) => (await call('GET', photos[name].url)).status));
  expect(statuses.filter((status) => status !== 200 && status !== 404)).toEqual([]);
  return PICTURES.filter((_, index) => statuses[index] === 200);
}

test('no reply holds a place near either end, and the pictures that replies name are exactly those that can be read', async () => {
  const profile = `/members/${owner.id}`;
  const paths = ['/feed', '/members?name=owner', profile, `${profile}/entries`, `/entries/${walk.id}`, `/entries/${album.id}`];
  const replies = await Promise.all(paths.map(async (path) => (await reader.call('GET', path)).body));
  const places = placesIn(replies);
  expect(places.length).toBeGreaterThan(600);
  expect(places.filter((place) => [points[0], points.at(-1)].some((end) => metresBetween(end, place) <= 200))).toEqual([]);

  const named = PICTURES.filter((name) => JSON.stringify(replies).includes(photos[name].url));
  expect(named).toEqual(['portrait', 'tagOnTheWay', 'publicPhoto']);
  expect([await readablePictures(reader), await readablePictures(await join()), await readablePictures(owner)]).toEqual([named, named, PICTURES]);
  expect((await asNobody('GET', photos.portrait.url)).status).toBe(401);
});

test('another member gets the true distance and the tags on the way, and the owner still gets everything', async () => {
  const [own, shared] = await Promise.all([owner, reader].map(async ({call}) => (await call('GET', `/entries/${walk.id}`)).body));
  expect(own).toMatchObject({points, tags, routeImageUrl: photos.routeImage.url});
  expect(sharedEntrySchema.parse(shared)).toEqual(shared);
  expect(shared).toMatchObject({distanceM: own.distanceM, start: null, tags: [tags[1]], author: {displayName: 'Owner'}});
});

test('making an entry private takes it and its pictures back', async () => {
  for (const {id} of [walk, album]) await owner.call('PATCH', `/entries/${id}`, {isPublic: false});
  expect([(await reader.call('GET', '/feed')).body.items, await readablePictures(reader)]).toEqual([[], ['portrait']]);
});
