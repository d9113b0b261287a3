import {favouriteNameSchema, favouriteSchema, newFavouriteSchema} from '@journal/core/places/placeSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams, noContent} from '../http/commonSchemas';
import {deleteFavourite, listFavourites, renameFavourite, saveFavourite} from './favouriteQueries';

export const favouriteRoutes: Routes = async (app, {db}) => {
  app.get('/favourites', {
    schema: {operationId: 'listFavourites', response: {200: z.object({items: z.array(favouriteSchema)})}},
  }, async (request) => ({items: await listFavourites(db, request.memberId)}));

  app.post('/favourites', {
    schema: {operationId: 'createFavourite', body: newFavouriteSchema, response: {200: favouriteSchema}},
  }, (request) => saveFavourite(db, request.memberId, request.body));

  app.patch('/favourites/:id', {
    schema: {operationId: 'renameFavourite', params: idParams, body: z.object({name: favouriteNameSchema}), response: {200: favouriteSchema}},
  }, (request) => renameFavourite(db, request.memberId, request.params.id, request.body.name));

  app.delete('/favourites/:id', {schema: {operationId: 'deleteFavourite', params: idParams, response: noContent}}, async (request, reply) => {
    await deleteFavourite(db, request.memberId, request.params.id);
    return reply.code(204).send();
  });
};
