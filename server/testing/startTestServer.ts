import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import {buildApp} from '../buildApp';
import type {ServerContext} from '../context';
import {migrateEmbedded} from '../db/openEmbedded';
import {MediaFiles} from '../media/MediaFiles';
import {installFaultSwitch} from './faultSwitch';

/** The real server on an empty in-memory database, with the fault switch and no limit on sign-ups. */
export async function startTestServer({port = 0, ...overrides}: Partial<ServerContext> & {port?: number} = {}) {
  const {db, close} = await migrateEmbedded(new PGlite());
  const mediaDir = await mkdtemp(join(tmpdir(), 'journal-media-'));
  const files = new MediaFiles(mediaDir);
  const app = await buildApp({db, files, signUpsPerMinute: Number.MAX_SAFE_INTEGER, logLevel: 'error', ...overrides});
  installFaultSwitch(app, db);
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

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
