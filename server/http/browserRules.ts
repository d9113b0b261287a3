import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';

const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [SELF],
  // SQLite is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // React Native for Web writes its styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Picked photos and route captures are shown, and read back, from memory.
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  objectSrc: [NONE],
  baseUri: [NONE],
  formAction: [SELF],
  frameAncestors: [NONE],
};

export async function installBrowserRules(app: FastifyInstance, {corsOrigins}: ServerContext): Promise<void> {
  await app.register(helmet, {
    // helmet's own policy upgrades requests to HTTPS, which a home install does not have. HSTS is the proxy's to send.
    contentSecurityPolicy: {useDefaults: false, directives: CONTENT_POLICY},
    strictTransportSecurity: false,
    // A sign-in window must be able to answer the page that opened it.
    crossOriginOpenerPolicy: {policy: 'same-origin-allow-popups'},
  });
  if (corsOrigins) await app.register(cors, {origin: corsOrigins, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], exposedHeaders: ['etag']});
}
