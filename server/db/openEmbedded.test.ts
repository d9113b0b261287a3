import fs from 'node:fs';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import {afterAll, afterEach, expect, test, vi} from 'vitest';
import {openStores} from '../openStores';
import {readSettings} from '../settings';
import {startUpkeep, UPKEEP_INTERVAL_MS} from '../upkeep';
import {members} from './schema/members';

const dataDir = await mkdtemp(join(tmpdir(), 'journal-data-'));
// What a first start leaves when it is killed.
await mkdir(join(dataDir, 'database.new'));
await writeFile(join(dataDir, 'database.new', 'PG_VERSION'), '');
const settings = readSettings({DATA_DIR: dataDir});
const stores = await openStores(settings);
const {db} = stores;

afterEach(() => vi.useRealTimers());
afterAll(() => stores.close().then(() => rm(dataDir, {recursive: true})));

test('a folder in use cannot be opened again', async () => {
  await expect(openStores(settings)).rejects.toThrow(`Another server is using ${dataDir}`);
});

test('each commit syncs the write-ahead log to disk', async () => {
  const {fsyncSync} = fs;
  const synced = [];
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
    synced.push(fs.fstatSync(fd).ino);
    fsyncSync(fd);
  });
  for (let commit = 0; commit < 5; commit++) await db.insert(members).values({});
  spy.mockRestore();
  const logDir = join(dataDir, 'database', 'pg_wal');
  const logFiles = fs.readdirSync(logDir).map((name) => fs.statSync(join(logDir, name)).ino);
  expect(synced.filter((file) => logFiles.includes(file)).length).toBeGreaterThanOrEqual(5);
});

test('a queue of queries lets the event loop turn', async () => {
  let answered = 0;
  const queue = Promise.all(Array.from({length: 20}, () => db.execute(sql`select 1`).then(() => answered++)));
  await setImmediate();
  expect(answered).toBeLessThan(5);
  await queue;
});

test('scheduled upkeep stops a much-updated table from growing', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  await db.insert(members).values(Array(200).fill({}));
  const log = {error: vi.fn()};
  const sizes = [];
  for (let round = 0; round < 5; round++) {
    await db.transaction(async (tx) => {
      for (let update = 0; update < 10; update++) await tx.update(members).set({revision: update});
    });
    sizes.push(Number((await db.execute(sql`select pg_relation_size('members') as size`)).rows[0].size));
    const stop = startUpkeep(stores, log);
    vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
    await stop();
  }
  expect(log.error).not.toHaveBeenCalled();
  expect(sizes[4]).toBeLessThan(sizes[0] * 1.5);
  const {rows} = await db.execute(sql`select vacuum_count::int, analyze_count::int from pg_stat_user_tables where relname = 'members'`);
  expect(rows).toEqual([{vacuum_count: 5, analyze_count: 5}]);
});
