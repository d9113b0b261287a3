import {feedPageSchema} from '@journal/core/people/peopleSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams} from '../http/commonSchemas';
import {readFeed, readPublicEntries} from './feedQueries';

const pagedCall = {querystring: z.object({cursor: z.string().optional()}), response: {200: feedPageSchema}};

export const feedRoutes: Routes = async (app, {db}) => {
  app.get('/feed', {schema: {operationId: 'getFeed', ...pagedCall}}, ({memberId, query}) => readFeed(db, memberId, query.cursor));

  app.get('/members/:id/entries', {
    schema: {operationId: 'getPublicEntries', params: idParams, ...pagedCall},
  }, ({memberId, params, query}) => readPublicEntries(db, memberId, params.id, query.cursor));
};
