import {reactionKindSchema, reactionsSchema} from '@journal/core/people/peopleSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams} from '../http/commonSchemas';
import {clearReaction, readReactions, setReaction} from './reactionQueries';

const reactionsCall = {params: idParams, response: {200: reactionsSchema}};

export const reactionRoutes: Routes = async (app, {db}) => {
  app.get('/entries/:id/reactions', {
    schema: {operationId: 'getReactions', ...reactionsCall},
  }, ({memberId, params}) => readReactions(db, memberId, params.id));

  app.put('/entries/:id/reaction', {
    schema: {operationId: 'setReaction', ...reactionsCall, body: z.object({kind: reactionKindSchema})},
  }, async ({memberId, params, body}) => {
    await setReaction(db, memberId, params.id, body.kind);
    return readReactions(db, memberId, params.id);
  });

  app.delete('/entries/:id/reaction', {schema: {operationId: 'clearReaction', ...reactionsCall}}, async ({memberId, params}) => {
    await clearReaction(db, memberId, params.id);
    return readReactions(db, memberId, params.id);
  });
};
