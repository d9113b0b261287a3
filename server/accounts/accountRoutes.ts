import {accountEditSchema, accountSchema} from '@journal/core/members/memberSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams, noContent} from '../http/commonSchemas';
import {deleteAccount, editAccount, memberExists, readAccount} from './accountQueries';
import {OPEN_TO_ALL} from './requireSession';

export const accountRoutes: Routes = async (app, stores) => {
  app.get('/me', {
    schema: {operationId: 'getAccount', response: {200: accountSchema}},
  }, (request) => readAccount(stores.db, request.memberId));

  app.patch('/me', {
    schema: {operationId: 'editAccount', body: accountEditSchema, response: {200: accountSchema}},
  }, (request) => editAccount(stores, request.memberId, request.body));

  app.delete('/me', {schema: {operationId: 'deleteAccount', response: noContent}}, async (request, reply) => {
    await deleteAccount(stores, request.memberId);
    return reply.code(204).send();
  });

  // Open, as it is for a device whose token has died: a 401 does not say whether the account went with it.
  app.get('/members/:id/exists', {
    schema: {operationId: 'memberExists', ...OPEN_TO_ALL, params: idParams, response: {200: z.object({exists: z.boolean()})}},
  }, async (request) => ({exists: await memberExists(stores.db, request.params.id)}));
};
