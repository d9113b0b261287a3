import {basename, dirname} from 'node:path';
import {providerOfferSchema} from '@journal/core/members/socialSignIn';
import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {OPEN_TO_ALL} from '../accounts/requireSession';
import type {Routes} from '../context';
import {Refusal} from '../http/refusals';

const BASEMAP_PATH = '/basemap.pmtiles';

const configSchema = z.object({basemapUrl: z.string().nullable(), providers: z.array(providerOfferSchema)});

export const systemRoutes: Routes = async (app, {db, basemapFile, providers = []}) => {
  app.get('/health', {
    logLevel: 'warn',
    schema: {operationId: 'getHealth', ...OPEN_TO_ALL, response: {200: z.object({status: z.literal('ok')})}},
  }, async () => {
    await db.execute(sql`select 1`).catch(() => Promise.reject(new Refusal(503, 'The database does not answer')));
    return {status: 'ok' as const};
  });

  app.get('/config', {
    schema: {operationId: 'getConfig', ...OPEN_TO_ALL, response: {200: configSchema}},
  }, async () => ({basemapUrl: basemapFile ? app.prefix + BASEMAP_PATH : null, providers: providers.map(({offer}) => offer)}));

  app.get('/openapi.json', {schema: OPEN_TO_ALL}, async () => app.swagger());

  if (basemapFile) {
    // Byte ranges refer to the file as stored, and its tiles are compressed already.
    app.get(BASEMAP_PATH, {schema: OPEN_TO_ALL, compress: false}, (_request, reply) =>
      reply.header('cache-control', 'public, max-age=3600').sendFile(basename(basemapFile), dirname(basemapFile)));
  }
};
