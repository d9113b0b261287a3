// The test server as a process of its own: `node --import tsx server/testing/serve.ts`. Its first line is its URL.
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {WEB_APP_DIR} from '../paths';
import {providersOf} from '../socialSignIn/providers';
import {startIssuer} from './startIssuer';
import {startTestServer} from './startTestServer';

const issuer = await startIssuer();
const server = await startTestServer({
  port: Number(process.env.PORT ?? 0),
  providers: providersOf(issuer.settings),
  webAppDir: existsSync(WEB_APP_DIR) ? WEB_APP_DIR : undefined,
  basemapFile: process.env.BASEMAP_FILE && resolve(process.env.BASEMAP_FILE),
});
console.log(server.url);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.stop().then(() => process.exit()));
