import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyInstance} from 'fastify';
import {accountRoutes} from './accounts/accountRoutes';
import {authRoutes} from './accounts/authRoutes';
import {requireSession} from './accounts/requireSession';
import {achievementRoutes} from './achievements/achievementRoutes';
import type {Routes, ServerContext} from './context';
import {entryRoutes} from './entries/entryRoutes';
import {favouriteRoutes} from './favourites/favouriteRoutes';
import {feedRoutes} from './feed/feedRoutes';
import {historyRoutes} from './history/historyRoutes';
import {installBrowserRules} from './http/browserRules';
import {installOpenApi} from './http/openApi';
import {replyWithError} from './http/replyWithError';
import {installValidation} from './http/validation';
import {installWebApp} from './http/webApp';
import {mediaRoutes} from './media/mediaRoutes';
import {placeRoutes} from './places/placeRoutes';
import {peopleRoutes} from './people/peopleRoutes';
import {reactionRoutes} from './reactions/reactionRoutes';
import {savedRouteRoutes} from './savedRoutes/savedRouteRoutes';
import {relayRoutes} from './socialSignIn/relayRoutes';
import {systemRoutes} from './system/systemRoutes';

const API_ROUTES: Routes[] = [
  systemRoutes,
  authRoutes,
  relayRoutes,
  accountRoutes,
  entryRoutes,
  historyRoutes,
  savedRouteRoutes,
  mediaRoutes,
  achievementRoutes,
  placeRoutes,
  favouriteRoutes,
  peopleRoutes,
  feedRoutes,
  reactionRoutes,
];

export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: 64 * 1024,
    trustProxy: context.trustedProxies ?? false,
    frameworkErrors: replyWithError,
    logger: {
      level: context.logLevel,
      // A query string can hold a position, so only the path is logged.
      serializers: {req: ({method, url}) => ({method, url: url.split('?')[0]})},
    },
  });
  app.setErrorHandler(replyWithError);
  installValidation(app);
  await installOpenApi(app);
  await installBrowserRules(app, context);
  await app.register(compress, {globalDecompression: false});
  await app.register(rateLimit, {global: false});
  await installWebApp(app, context);
  await app.register(async (api) => {
    requireSession(api, context.db);
    for (const routes of API_ROUTES) await api.register(routes, context);
  }, {prefix: '/api'});
  return app;
}
