import {MASCOT} from '@journal/core/people/mascot';
import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {deleteAccount} from '../accounts/accountQueries';
import {members} from '../db/schema/members';
import {preparePeople} from '../people/preparePeople';
import {picturesIn} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';

const {join, db, files, mediaDir} = await serverForTests();

test('servers that start together make one mascot, which has a picture and one walk and can be followed', async () => {
  await deleteAccount({db, files}, MASCOT.id);
  await Promise.all([1, 2, 3].map(() => preparePeople({db, files})));
  expect(await picturesIn(mediaDir)).toHaveLength(1);

  const {call} = await join();
  const profile = (await call('PUT', `/follows/${MASCOT.id}`)).body;
  expect(profile).toMatchObject({displayName: MASCOT.name, followerCount: 1});
  expect(await sharp((await call('GET', profile.photoUrl)).bytes).metadata()).toMatchObject({format: 'jpeg', width: 384, height: 384});
  expect((await call('GET', '/feed')).body.items).toMatchObject([{type: 'walk', ownerId: MASCOT.id, line: [expect.any(String)]}]);
});

test('the mascot has nothing to sign in with, and no home to rank by', async () => {
  expect(await db.select().from(members).where(eq(members.id, MASCOT.id)))
    .toMatchObject([{email: null, passwordHash: null, provider: null, homeCityId: null}]);
});
