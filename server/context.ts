import type {LogLevel} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Database} from './db/database';
import type {MediaFiles} from './media/MediaFiles';
import type {ProviderSetup} from './socialSignIn/providers';

export type Stores = {db: Database; files: MediaFiles};

export type ServerContext = Stores & {
  signUpsPerMinute: number;
  providers?: ProviderSetup[];
  basemapFile?: string;
  webAppDir?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** Browser origins, besides our own, that may call the API. */
  corsOrigins?: string[];
  logLevel: LogLevel;
};

export type Routes = FastifyPluginAsyncZod<ServerContext>;
