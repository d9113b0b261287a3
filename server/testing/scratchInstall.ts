import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import '../../scripts/buildCityList';
import {readSettings} from '../settings';
import {createScratchPostgres, TEST_DATABASE_URL} from './scratchPostgres';
import {spawnServer} from './spawnServer';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

/** A data folder and a database of its own, for the real command. It is on PostgreSQL if TEST_DATABASE_URL is set. */
export async function createScratchInstall({isEmbedded = !TEST_DATABASE_URL} = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'journal-install-'));
  const postgres = isEmbedded ? undefined : await createScratchPostgres();
  const env = {DATA_DIR: join(folder, 'data'), DATABASE_URL: postgres?.url ?? ''};
  const servers: ReturnType<typeof spawnServer>[] = [];

  function serve(overrides: Record<string, string> = {}) {
    const server = spawnServer(MAIN, {...env, ...overrides});
    servers.push(server);
    return server;
  }

  async function run(args: string[], {input = '', overrides = {}} = {}) {
    const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {env: {...process.env, ...env, ...overrides}});
    child.stdin.end(input);
    const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
    return {code, stdout, stderr};
  }

  async function remove() {
    await Promise.allSettled(servers.map(async (server) => (await server).stop()));
    await Promise.all([rm(folder, {recursive: true}), postgres?.drop()]);
  }

  return {folder, settings: readSettings(env), serve, run, remove};
}
