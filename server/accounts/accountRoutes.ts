import {accountEditSchema, accountSchema} from '@journal/core/members/memberSchemas';
import type {Routes} from '../context';
import {noContent} from '../http/commonSchemas';
import {deleteAccount, editAccount, readAccount} from './accountQueries';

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
};
