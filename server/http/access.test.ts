import {expect, test} from 'vitest';
import {openSession} from '../accounts/sessions';
import {members} from '../db/schema/members';
import {follows} from '../db/schema/people';
import {documentedServer} from '../testing/documentedServer';
import {HOME} from '../testing/furnish';
import {SAMPLE_CALLS} from '../testing/sampleCalls';

const {db, operations, newScene, send} = await documentedServer();

async function tokenOfNewMember(followeeId) {
  const [{id}] = await db.insert(members).values({}).returning();
  if (followeeId) await db.insert(follows).values({followerId: id, followeeId});
  return openSession(db, id);
}

const belongingsOf = ({owner, portrait, privatePhoto}) =>
  Promise.all(['/me', '/routes', '/favourites', portrait.url, privatePhoto.url].map(async (path) => String((await owner.call('GET', path)).bytes)));

test('every call in the OpenAPI document is listed in sampleCalls.ts', () => {
  expect(new Set(SAMPLE_CALLS.map(([operationId]) => operationId))).toEqual(new Set(operations.map(({operationId}) => operationId)));
});

let scene;

test.each(SAMPLE_CALLS)('%s %s answers nobody, a stranger, a follower and the owner %j', async (operationId, _, statuses, requestIn) => {
  scene ??= await newScene();
  const {owner, privateWalk, privatePhoto, publicWalk} = scene;
  const before = await belongingsOf(scene);
  const ofOthers = [];
  for (const token of [undefined, await tokenOfNewMember(), await tokenOfNewMember(owner.id)]) {
    ofOthers.push(await send(operationId, await requestIn(scene), token));
  }
  const afterOthers = await belongingsOf(scene);
  const ofOwner = await send(operationId, await requestIn(scene), owner.token);
  // The scene serves the next call too, unless its owner has changed it.
  if (String(await belongingsOf(scene)) !== String(before)) scene = undefined;

  expect([...ofOthers, ofOwner].map(({statusCode}) => statusCode)).toEqual(statuses);
  expect(afterOthers).toEqual(before);
  // Whoever sends the owner's password is the owner.
  const secrets = operationId === 'signIn' ? [] : [owner.email, HOME.lat, HOME.lng, publicWalk.start.lng, privateWalk.id, privatePhoto.url];
  const told = ofOthers.map(({body}) => body).join();
  expect([...secrets, '"Secret"', 'argon2'].filter((secret) => told.includes(secret))).toEqual([]);
});
