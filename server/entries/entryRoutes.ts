import {entryEditSchema, entrySummarySchema, fullEntrySchema, newEntrySchema, routePointSchema} from '@journal/core/entries/entrySchemas';
import {instantSchema} from '@journal/core/input/fieldSchemas';
import {sharedEntrySchema} from '@journal/core/people/peopleSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams, noContent} from '../http/commonSchemas';
import {takesPathOf} from '../http/pathBody';
import {deleteEntry, editEntry, readEntry, saveEntry} from './entryQueries';

// Starts go back out in UTC, and an offset can carry one out of the four-digit years.
const uploadSchema = newEntrySchema.refine(({startedAt}) => instantSchema.safeParse(new Date(startedAt).toJSON()).success, {
  path: ['startedAt'],
  error: 'The year must have four digits',
});

export const entryRoutes: Routes = async (app, {db, files}) => {
  app.post('/entries', {
    ...takesPathOf(routePointSchema),
    schema: {operationId: 'createEntry', body: uploadSchema, response: {200: entrySummarySchema}},
  }, (request) => saveEntry(db, request.memberId, request.body));

  app.get('/entries/:id', {
    schema: {operationId: 'getEntry', params: idParams, response: {200: z.union([sharedEntrySchema, fullEntrySchema])}},
  }, (request) => readEntry(db, request.memberId, request.params.id));

  app.patch('/entries/:id', {
    schema: {operationId: 'editEntry', params: idParams, body: entryEditSchema, response: {200: entrySummarySchema}},
  }, (request) => editEntry(db, request.memberId, request.params.id, request.body));

  app.delete('/entries/:id', {schema: {operationId: 'deleteEntry', params: idParams, response: noContent}}, async (request, reply) => {
    await deleteEntry({db, files}, request.memberId, request.params.id);
    return reply.code(204).send();
  });
};
