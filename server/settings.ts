import {statSync} from 'node:fs';
import {resolve, sep} from 'node:path';
import {fieldErrorsOf} from '@journal/core/input/fieldErrors';
import {z} from 'zod';
import {StartupError} from './StartupError';

const PORT_RANGE = 'must be a whole number from 0 to 65535';
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'] as const;

const pathSchema = z.string().transform((path) => resolve(path));
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(NAMED_RANGES)],
  'must list the addresses of the proxies, such as 127.0.0.1 or 10.0.0.0/8',
);

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: pathSchema.refine((path) => !path.split(sep).includes('node_modules'), 'must be outside node_modules, which npm may wipe')
    .prefault('data'),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://').optional(),
  BASEMAP_FILE: pathSchema.refine((path) => statSync(path, {throwIfNoEntry: false})?.isFile(), 'must name a PMTiles file that exists').optional(),
  TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).optional(),
  CORS_ORIGINS: listSchema.optional(),
  APPLE_WEB_CLIENT_ID: z.string().optional(),
  APPLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  SOCIAL_ISSUER: z.url({protocol: /^https?$/, error: 'must be an http or https address'}).optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('warn'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])));
  if (result.success) return result.data;
  throw new StartupError(Object.entries(fieldErrorsOf(result.error)).map(([name, message]) => `${name.split('.')[0]} ${message}.`).join('\n'));
}
