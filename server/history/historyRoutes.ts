import {historyChangesSchema, historyPageSchema} from '@journal/core/history/historySchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {readChanges, readHistoryPage} from './historyQueries';

const PAGE_RANGE = 'The page must be a whole number from 1';

export const historyRoutes: Routes = async (app, {db}) => {
  app.get('/routes', {
    schema: {
      operationId: 'getHistoryPage',
      querystring: z.object({page: z.coerce.number(PAGE_RANGE).int(PAGE_RANGE).min(1, PAGE_RANGE).default(1)}),
      response: {200: historyPageSchema},
    },
  }, (request) => readHistoryPage(db, request.memberId, request.query.page));

  app.get('/changes', {
    schema: {
      operationId: 'getHistoryChanges',
      querystring: z.object({since: z.string('Send the version of the history that you hold')}),
      response: {200: historyChangesSchema},
    },
  }, (request) => readChanges(db, request.memberId, request.query.since));
};
