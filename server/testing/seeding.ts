import {randomUUID} from 'node:crypto';
import {newEntrySchema} from '@journal/core/entries/entrySchemas';
import type {FastifyInstance} from 'fastify';
import {generateHistory} from '../../scripts/demo/generateHistory';
import type {Database} from '../db/database';
import {importEntries} from '../entries/importEntries';
import {PATH_BODY_BYTES} from '../http/pathBody';

/** One seed gives the same ids each time, and an id belongs to one member. */
function* withFreshIds<Entry>(entries: Iterable<Entry>) {
  for (const entry of entries) yield {...entry, id: randomUUID()};
}

export function installSeeding(app: FastifyInstance, db: Database) {
  app.post<{Body: {memberId: string; outings: number; seed?: number}}>('/testing/history', async ({body: {memberId, ...history}}) => {
    await importEntries(db, memberId, withFreshIds(generateHistory(history)));
    return {};
  });

  app.post<{Body: {memberId: string; entries: unknown[]}}>('/testing/entries', {bodyLimit: PATH_BODY_BYTES}, async ({body}) => {
    await importEntries(db, body.memberId, body.entries.map((entry) => newEntrySchema.parse(entry)));
    return {};
  });
}
