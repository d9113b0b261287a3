import {randomUUID} from 'node:crypto';
import {entryOf, gymOf, type joinAt, pointsOf, pokerOf, routeOf, shaveOf, tagOf, walkOf} from './fixtures';

export const HOME = {lat: -31.954321, lng: 115.854321, cityId: 2063523};

/** Gives the member one of everything. The text of all that is private holds the word "Secret". */
export async function furnish({call, upload}: Awaited<ReturnType<typeof joinAt>>) {
  async function save(method: string, path: string, record: object) {
    const {status, body} = await call(method, path, record);
    if (status !== 200) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  const [portrait, privatePhoto] = [(await upload()).body, (await upload()).body];
  await save('PATCH', '/me', {displayName: 'Owner', photoUrl: portrait.url, home: HOME});
  const outing = {points: pointsOf(600).slice(10), routeImageUrl: privatePhoto.url, tags: [tagOf({label: 'Secret', photoUrl: privatePhoto.url})]};
  for (const entry of [entryOf('photo', {photos: [privatePhoto]}), gymOf(), shaveOf(), pokerOf()]) {
    await save('POST', '/entries', {...entry, note: 'Secret'});
  }
  return {
    portrait,
    privatePhoto,
    publicWalk: await save('POST', '/entries', walkOf({...outing, isPublic: true})),
    privateWalk: await save('POST', '/entries', walkOf({note: 'Secret'})),
    route: await save('POST', '/saved-routes', {...routeOf(), name: 'Secret'}),
    favourite: await save('POST', '/favourites', {id: randomUUID(), name: 'Secret', ...HOME}),
  };
}
