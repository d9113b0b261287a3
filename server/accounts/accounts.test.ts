import {accountSchema} from '@journal/core/members/memberSchemas';
import {verify} from '@node-rs/argon2';
import {eq} from 'drizzle-orm';
import {describe, expect, test, vi} from 'vitest';
import {members, sessions} from '../db/schema/members';
import {callerAt, picturesIn, shaveOf} from '../testing/fixtures';
import {furnish} from '../testing/furnish';
import {rowsByTable} from '../testing/rowsByTable';
import {serverForTests} from '../testing/serverForTests';
import {replacePassword} from './passwords';

vi.mock('@node-rs/argon2', {spy: true});

const {url, db, mediaDir, join, asNobody} = await serverForTests();

describe('signing up and in', () => {
  test('an e-mail address is one account however it is typed', async () => {
    const registered = await asNobody('POST', '/auth/register', {email: ' Zoë@Example.com ', password: 'crème brûlée'});
    expect(accountSchema.strict().parse(registered.body.user)).toMatchObject({email: 'zoë@example.com', menuGolf: false, menuGym: true});
    const decomposed = {email: 'ZOË@example.com'.normalize('NFD'), password: 'crème brûlée'.normalize('NFD')};
    expect((await asNobody('POST', '/auth/login', decomposed)).body.user.id).toBe(registered.body.user.id);
    expect((await asNobody('POST', '/auth/register', decomposed)).body.errors.email).toContain('already has an account');
  });

  test('each bad field gets its message', async () => {
    const {status, body} = await asNobody('POST', '/auth/register', {email: 'nope', password: 'short'});
    expect(status).toBe(422);
    expect(body).toEqual({errors: {email: expect.stringContaining('name@example.com'), password: 'Use at least 8 characters'}});
  });

  test('a wrong password, an unknown address and an account with no password read the same, and are no 401', async () => {
    const {email} = await join();
    await db.insert(members).values([{email: 'social@example.com'}, {}, {}]);
    for (const tried of [email, 'nobody@example.com', 'social@example.com']) {
      const {status, body} = await asNobody('POST', '/auth/login', {email: tried, password: 'a wrong guess'});
      expect({status, body}).toEqual({status: 422, body: {errors: {password: 'The e-mail address or password is wrong'}}});
    }
  });

  test('neither the password nor the token is stored', async () => {
    const {id, token} = await join();
    const [member] = await db.select().from(members).where(eq(members.id, id));
    expect(member.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    const stored = await db.select().from(sessions).where(eq(sessions.ownerId, id));
    expect(stored).toHaveLength(1);
    expect(JSON.stringify(stored)).not.toContain(token);
    expect((await callerAt(url, stored[0].tokenHash)('GET', '/me')).status).toBe(401);
  });

  test.each([
    ['reset', ({id}) => replacePassword(db, id, 'a new password')],
    ['deleted with its account', ({call}) => call('DELETE', '/me')],
  ])('a password that is %s while it is being checked opens no session', async (_, meanwhile) => {
    const member = await join();
    vi.mocked(verify).mockImplementationOnce(() => meanwhile(member).then(() => true));
    expect((await asNobody('POST', '/auth/login', {email: member.email, password: member.password})).status).toBe(422);
    expect(await db.$count(sessions, eq(sessions.ownerId, member.id))).toBe(0);
  });

  test('signing out ends that session only', async () => {
    const {email, password, call} = await join();
    const secondDevice = callerAt(url, (await asNobody('POST', '/auth/login', {email, password})).body.token);
    expect((await call('POST', '/auth/logout')).status).toBe(204);
    expect((await call('GET', '/me')).status).toBe(401);
    expect((await secondDevice('GET', '/me')).status).toBe(200);
  });
});

describe('the account', () => {
  test('an edit changes only what it names', async () => {
    const {call} = await join();
    const before = (await call('GET', '/me')).body;
    const edit = {displayName: '<b>Ann</b> 🐕', menuGolf: true, units: 'mi', mapStyle: 'night'};
    await call('PATCH', '/me', {...edit, email: 'other@example.com'});
    expect((await call('PATCH', '/me', {})).body).toEqual({...before, ...edit});
  });

  test('a replaced profile photo is removed', async () => {
    const {call, upload} = await join();
    const [first, second] = [(await upload()).body.url, (await upload()).body.url];
    await call('PATCH', '/me', {photoUrl: first});
    await call('PATCH', '/me', {tourDone: true});
    expect((await call('GET', first)).status).toBe(200);
    await call('PATCH', '/me', {photoUrl: second});
    expect([(await call('GET', first)).status, (await call('GET', second)).status]).toEqual([404, 200]);
  });

  test('deleting it leaves no row and no file, its token is dead, and the counts of others are right', async () => {
    const friend = await join();
    const friendsEntry = `/entries/${(await friend.call('POST', '/entries', shaveOf({isPublic: true}))).body.id}`;
    const before = {rows: await rowsByTable(db), files: await picturesIn(mediaDir)};
    const member = await join();
    const {publicWalk} = await furnish(member);
    await member.call('DELETE', `/entries/${crypto.randomUUID()}`);
    for (const [one, other, entry] of [[member, friend, friendsEntry], [friend, member, `/entries/${publicWalk.id}`]]) {
      await one.call('PUT', `/follows/${other.id}`);
      await one.call('PUT', `${entry}/reaction`, {kind: 'bone'});
    }
    // A new table fails here, until the member is given a row in it. The one exception belongs to nobody.
    const untouched = Object.entries(await rowsByTable(db)).filter(([table, rows]) => rows.length === before.rows[table].length);
    expect(untouched.map(([table]) => table)).toEqual(['spent_nonces']);

    expect((await member.call('DELETE', '/me')).status).toBe(204);
    expect({rows: await rowsByTable(db), files: await picturesIn(mediaDir)}).toEqual(before);
    expect((await member.call('GET', '/me')).status).toBe(401);
    expect((await friend.call('GET', `/members/${friend.id}`)).body).toMatchObject({followerCount: 0, followingCount: 0});
    expect((await friend.call('GET', `${friendsEntry}/reactions`)).body.counts.bone).toBe(0);
  });

  test('members who follow each other can all leave at once', async () => {
    const circle = await Promise.all([1, 2, 3, 4, 5, 6].map(join));
    for (const one of circle) await Promise.all(circle.map((other) => one.call('PUT', `/follows/${other.id}`)));
    expect(await Promise.all(circle.map(async ({call}) => (await call('DELETE', '/me')).status))).toEqual(Array(6).fill(204));
  });
});
