import {randomUUID} from 'node:crypto';
import multipart from '@fastify/multipart';
import {idSchema} from '@journal/core/input/fieldSchemas';
import {LIMITS} from '@journal/core/limits';
import {photoSchema} from '@journal/core/media/mediaUrl';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Routes} from '../context';
import {idParams} from '../http/commonSchemas';
import {InvalidFields, Refusal} from '../http/refusals';
import {readPhoto, storePhoto} from './mediaQueries';

const MULTIPART_FRAME_BYTES = 16 * 1024;
const UPLOAD_FORM = {type: 'object', required: ['file'], properties: {file: {type: 'string', format: 'binary'}}};

const tooLarge = (): Refusal => new Refusal(413, `A photo can have at most ${LIMITS.photoBytes / 1024 / 1024} MB`);

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + MULTIPART_FRAME_BYTES) throw tooLarge();
  const part = await request.file().catch(() => undefined);
  const upload = await part?.toBuffer().catch(() => undefined);
  // toBuffer misses a cut that falls between two chunks.
  if (part?.file.truncated) throw tooLarge();
  if (!upload) throw new InvalidFields({file: 'Send the photo as the multipart field "file"'});
  return upload;
}

export const mediaRoutes: Routes = async (app, stores) => {
  await app.register(multipart, {limits: {fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024}});

  app.post('/media', {
    config: {documented: {consumes: ['multipart/form-data'], body: UPLOAD_FORM}},
    schema: {operationId: 'uploadMedia', querystring: z.object({id: idSchema.optional()}), response: {200: photoSchema}},
  }, async (request) => storePhoto(stores, request.memberId, request.query.id ?? randomUUID(), await uploadOf(request)));

  app.get('/media/:id', {
    schema: {
      operationId: 'getMedia',
      params: idParams,
      response: {200: {description: 'The picture', content: {'image/jpeg': {schema: z.custom<Buffer>().meta({type: 'string', format: 'binary'})}}}},
    },
  }, async (request, reply) => {
    const jpeg = await readPhoto(stores, request.memberId, request.params.id);
    return reply.type('image/jpeg').headers({'cache-control': 'private, max-age=31536000, immutable', 'vary': 'authorization'}).send(jpeg);
  });
};
