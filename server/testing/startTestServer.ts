import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import '../../scripts/buildCityList';
import {buildApp} from '../buildApp';
import type {ServerContext} from '../context';
import {adoptEmbedded} from '../db/openEmbedded';
import {openPostgres} from '../db/openPostgres';
import {MediaFiles} from '../media/MediaFiles';
import {preparePeople} from '../people/preparePeople';
import {installFaultSwitch} from './faultSwitch';
import {createScratchPostgres, TEST_DATABASE_URL} from './scratchPostgres';
import {installSeeding} from './seeding';

async function openEmptyDatabase() {
  if (!TEST_DATABASE_URL) return adoptEmbedded(new PGlite());
  const {url, drop} = await createScratchPostgres();
  const {db, close} = await openPostgres(url);
  return {db, close: () => close().then(drop)};
}

type Options = Partial<ServerContext> & {port?: number; openDatabase?: typeof openEmptyDatabase};

/** The real server on an empty database (in memory unless TEST_DATABASE_URL is set), with the fault switch and no limit on sign-ups. */
export async function startTestServer({port = 0, openDatabase = openEmptyDatabase, ...overrides}: Options = {}) {
  const {db, close} = await openDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'journal-media-'));
  const files = new MediaFiles(mediaDir);
  await preparePeople({db, files});
  const app = await buildApp({db, files, signUpsPerMinute: Number.MAX_SAFE_INTEGER, logLevel: 'error', ...overrides});
  installFaultSwitch(app, db);
  installSeeding(app, db);
  const url = await app.listen({port, host: '127.0.0.1'});

  async function stop() {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    await close();
    await rm(mediaDir, {recursive: true, force: true});
  }

  return {url, app, db, files, mediaDir, stop};
}
