import {textSchema} from '@journal/core/input/fieldSchemas';
import {LIMITS} from '@journal/core/limits';
import {personSchema, profileSchema} from '@journal/core/people/peopleSchemas';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams} from '../http/commonSchemas';
import {follow, readProfile, searchPeople, suggestPeople, unfollow} from './peopleQueries';

const searchQuery = z.object({name: textSchema('A name', LIMITS.nameLength).optional()});
const profileCall = {params: idParams, response: {200: profileSchema}};

export const peopleRoutes: Routes = async (app, {db}) => {
  app.get('/members', {
    schema: {operationId: 'findPeople', querystring: searchQuery, response: {200: z.object({items: z.array(personSchema)})}},
  }, async ({memberId, query: {name}}) => ({items: await (name ? searchPeople(db, memberId, name) : suggestPeople(db, memberId))}));

  app.get('/members/:id', {schema: {operationId: 'getProfile', ...profileCall}}, ({memberId, params}) => readProfile(db, memberId, params.id));

  app.put('/follows/:id', {schema: {operationId: 'follow', ...profileCall}}, async ({memberId, params}) => {
    await follow(db, memberId, params.id);
    return readProfile(db, memberId, params.id);
  });

  app.delete('/follows/:id', {schema: {operationId: 'unfollow', ...profileCall}}, async ({memberId, params}) => {
    await unfollow(db, memberId, params.id);
    return readProfile(db, memberId, params.id);
  });
};
