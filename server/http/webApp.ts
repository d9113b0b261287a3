import {extname} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the built web app, and its page for every link that the app routes by itself. */
export async function installWebApp(app: FastifyInstance, {webAppDir}: ServerContext): Promise<void> {
  await app.register(fastifyStatic, webAppDir ? {root: webAppDir, cacheControl: false} : {serve: false, cacheControl: false});

  app.addHook('onSend', async (request, reply) => {
    if (reply.hasHeader('cache-control')) return;
    if (request.url.startsWith('/api/')) reply.header('cache-control', 'no-store');
    else reply.header('cache-control', reply.statusCode < 400 && HASHED_NAME.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache');
  });

  app.setNotFoundHandler((request, reply) => {
    const path = request.url.split('?')[0]!;
    const isAppLink = ['GET', 'HEAD'].includes(request.method) && !/^\/api(\/|$)/.test(path) && extname(path) === '';
    return webAppDir && isAppLink ? reply.sendFile('index.html') : reply.code(404).send({message: 'There is nothing at this address'});
  });
}
