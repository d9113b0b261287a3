import {expect, test} from 'vitest';
import {shaveOf} from './fixtures';
import {serverForTests} from './serverForTests';
import {clearFaults, setFault} from './testApi';

const {url, join, asNobody} = await serverForTests();

test('a fault hits only its member and its call, as often as asked', async () => {
  const [member, other] = [await join(), await join()];
  await setFault(url, {member: member.id, mode: 'fail', call: 'POST /api/entries', times: 1});
  const save = async ({call}) => (await call('POST', '/entries', shaveOf())).status;
  expect([await save(other), (await member.call('GET', '/me')).status, await save(member), await save(member)]).toEqual([200, 200, 500, 200]);
  expect((await member.call('GET', '/routes')).body.items).toHaveLength(1);
});

test('a fault set by e-mail reaches sign-in too, until it is cleared', async () => {
  const {email, password, call} = await join();
  await setFault(url, {member: email, mode: 'unauthorized'});
  expect([(await call('GET', '/me')).status, (await asNobody('POST', '/auth/login', {email, password})).status]).toEqual([401, 401]);
  await clearFaults(url, email);
  expect((await call('GET', '/me')).status).toBe(200);
});

test('a slow call waits until its fault is cleared', async () => {
  const {id, call} = await join();
  await setFault(url, {member: id, mode: 'slow', call: '/routes', delayMs: 600_000});
  const held = call('GET', '/routes');
  expect(await Promise.race([held, call('POST', '/entries', shaveOf()).then(() => 'overtaken')])).toBe('overtaken');
  await clearFaults(url, id);
  expect((await held).body.items).toHaveLength(1);
});
