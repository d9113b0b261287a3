import {sql} from 'drizzle-orm';
import {describe, expect, onTestFinished, test} from 'vitest';
import {callerAt} from '../testing/fixtures';
import {createScratchPostgres, runAsAdmin, TEST_DATABASE_URL} from '../testing/scratchPostgres';
import {startTestServer} from '../testing/startTestServer';
import {openPostgres} from './openPostgres';

describe.skipIf(!TEST_DATABASE_URL)('on PostgreSQL (set TEST_DATABASE_URL)', () => {
  test('servers that start together migrate once', async () => {
    const {url, drop} = await createScratchPostgres();
    onTestFinished(drop);
    const opened = await Promise.all([1, 2, 3, 4].map(() => openPostgres(url)));
    const {rows} = await opened[0].db.execute(sql`select count(*)::int from drizzle.__drizzle_migrations group by hash`);
    await Promise.all(opened.map(({close}) => close()));
    expect(new Set(rows.map(({count}) => count))).toEqual(new Set([1]));
  });

  test('the health call follows the database down and up again', async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const health = async () => (await callerAt(server.url)('GET', '/health')).status;
    const [{name}] = (await server.db.execute(sql`select current_database() as name`)).rows;
    await runAsAdmin(`alter database ${name} allow_connections false`);
    await runAsAdmin(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
    expect(await health()).toBe(503);
    await runAsAdmin(`alter database ${name} allow_connections true`);
    expect(await health()).toBe(200);
  });

  test('a database that does not exist is named at the start', async () => {
    const {url, drop} = await createScratchPostgres();
    await drop();
    await expect(openPostgres(url)).rejects.toThrow(/^Could not connect to DATABASE_URL: database .* does not exist/);
  });
});
