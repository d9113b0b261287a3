import {newSavedRouteSchema, routeNameSchema, savedRouteSchema} from '@journal/core/savedRoutes/savedRouteSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams, noContent} from '../http/commonSchemas';
import {takesPathOf} from '../http/pathBody';
import {deleteRoute, renameRoute, saveRoute} from './savedRouteQueries';

export const savedRouteRoutes: Routes = async (app, {db}) => {
  app.post('/saved-routes', {
    ...takesPathOf(newSavedRouteSchema.shape.points.element),
    schema: {operationId: 'createSavedRoute', body: newSavedRouteSchema, response: {200: savedRouteSchema}},
  }, (request) => saveRoute(db, request.memberId, request.body));

  app.patch('/saved-routes/:id', {
    schema: {operationId: 'renameSavedRoute', params: idParams, body: z.object({name: routeNameSchema}), response: {200: savedRouteSchema}},
  }, (request) => renameRoute(db, request.memberId, request.params.id, request.body.name));

  app.delete('/saved-routes/:id', {schema: {operationId: 'deleteSavedRoute', params: idParams, response: noContent}}, async (request, reply) => {
    await deleteRoute(db, request.memberId, request.params.id);
    return reply.code(204).send();
  });
};
