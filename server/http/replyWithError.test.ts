import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {walkOf} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';
import {loggable} from './replyWithError';

const {db, join} = await serverForTests({logLevel: 'silent'});

test('a failed query is logged without its parameters', async () => {
  const error = await db.execute(sql`select ${-31.92} from nowhere`).catch((failure) => failure);
  expect(error.message).toContain('-31.92');
  expect(loggable(error).reason).toContain('"nowhere" does not exist');
  expect(JSON.stringify(loggable(error))).not.toContain('-31.92');
});

test('a save that fails halfway stores nothing and tells nothing', async () => {
  const {call} = await join();
  await db.execute(sql`alter table tracks add check (false) not valid`);
  const {status, body} = await call('POST', '/entries', walkOf());
  expect({status, body}).toEqual({status: 500, body: {message: 'Something went wrong on the server'}});
  expect((await call('GET', '/routes')).body.items).toEqual([]);
});
