import type {AddressInfo} from 'node:net';
import {LIMITS} from '@journal/core/limits';
import {buildApp} from './buildApp';
import {openStores, type OpenStores} from './openStores';
import {WEB_APP_DIR} from './paths';
import {preparePeople} from './people/preparePeople';
import {bundledCities} from './places/bundledCities';
import type {Settings} from './settings';
import {providersOf} from './socialSignIn/providers';
import {StartupError} from './StartupError';
import {startUpkeep} from './upkeep';

const SHUTDOWN_GRACE_MS = 10_000;

type RunningServer = {url: string; port: number};

/** Serves until SIGINT or SIGTERM, then lets the calls under way finish and closes the database. */
export async function runServer(settings: Settings, prepare?: (stores: OpenStores) => Promise<void>): Promise<RunningServer> {
  const {HOST, PORT} = settings;
  bundledCities();
  const stores = await openStores(settings);
  await preparePeople(stores);
  await prepare?.(stores);
  const app = await buildApp({
    db: stores.db,
    files: stores.files,
    signUpsPerMinute: LIMITS.signUpsPerMinute,
    providers: providersOf(settings),
    webAppDir: WEB_APP_DIR,
    basemapFile: settings.BASEMAP_FILE,
    trustedProxies: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS,
    logLevel: settings.LOG_LEVEL,
  });
  await app.listen({host: HOST, port: PORT}).catch(async (error: NodeJS.ErrnoException) => {
    await stores.close();
    throw new StartupError(error.code === 'EADDRINUSE' ? `Port ${PORT} is in use. Choose another with PORT.` : `Could not listen: ${error.message}`);
  });
  const stopUpkeep = startUpkeep(stores, app.log);

  async function shutDown(): Promise<void> {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    // A connection that was busy a moment ago would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close();
    await stopUpkeep();
    await stores.close();
    process.exit();
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping ??= shutDown());

  const {port} = app.server.address() as AddressInfo;
  // Browsers allow storage and location over plain HTTP only on this machine's own names.
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return {url: `http://${host}:${port}`, port};
}
