import swagger from '@fastify/swagger';
import {entrySummarySchema, fullEntrySchema} from '@journal/core/entries/entrySchemas';
import {accountSchema} from '@journal/core/members/memberSchemas';
import {
  feedPageSchema, personSchema, profileSchema, reactionsSchema, sharedEntrySchema, sharedSummarySchema,
} from '@journal/core/people/peopleSchemas';
import {savedRouteSchema} from '@journal/core/savedRoutes/savedRouteSchemas';
import type {FastifyInstance} from 'fastify';
import {createJsonSchemaTransform, createJsonSchemaTransformObject} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {invalidFieldsSchema, problemSchema} from './commonSchemas';

const NAMED_SCHEMAS = {
  Account: accountSchema,
  EntrySummary: entrySummarySchema,
  FullEntry: fullEntrySchema,
  SavedRoute: savedRouteSchema,
  Person: personSchema,
  Profile: profileSchema,
  Reactions: reactionsSchema,
  SharedSummary: sharedSummarySchema,
  SharedEntry: sharedEntrySchema,
  FeedPage: feedPageSchema,
  Problem: problemSchema,
  InvalidFields: invalidFieldsSchema,
};

export async function installOpenApi(app: FastifyInstance): Promise<void> {
  const schemaRegistry = z.registry<{id?: string}>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) schemaRegistry.add(schema, {id});
  const describe = createJsonSchemaTransform({schemaRegistry});

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Activity Tracking Social', version: '0.2.1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
      security: [{bearer: []}],
    },
    transform: (call) => {
      const response = {...call.schema?.response as object, 422: invalidFieldsSchema, default: problemSchema};
      const described = describe({...call, schema: {...call.schema, response, hide: !call.schema?.operationId}});
      return {...described, schema: {...described.schema, ...call.route.config?.documented}};
    },
    transformObject: createJsonSchemaTransformObject({schemaRegistry}),
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Parts of a call's description that zod does not check, such as a multipart body. */
    documented?: FastifySchema;
  }
}
