// Writes app/openapi-client from the server's OpenAPI document. With --check, fails if that would change it.
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {createClient} from '@hey-api/openapi-ts';
import {buildApp} from '@journal/server/buildApp';
import {MediaFiles} from '@journal/server/media/MediaFiles';
import {drizzle} from 'drizzle-orm/node-postgres';

const CLIENT_DIR = 'app/openapi-client';

async function generateInto(folder: string): Promise<void> {
  const app = await buildApp({db: drizzle.mock(), files: new MediaFiles(folder), signUpsPerMinute: 0, logLevel: 'error'});
  await app.ready();
  const document = JSON.stringify(app.swagger(), null, 2);
  await createClient({
    input: JSON.parse(document),
    output: {path: folder, entryFile: false, tsConfigPath: null},
    logs: {level: 'silent', file: false},
    plugins: [{name: '@hey-api/client-fetch', baseUrl: false}, '@hey-api/typescript', '@hey-api/sdk', '@tanstack/react-query'],
  });
  await writeFile(join(folder, 'openapi.json'), `${document}\n`);
}

async function contentsOf(folder: string): Promise<string> {
  const found = await readdir(folder, {recursive: true, withFileTypes: true});
  const paths = found.filter((file) => file.isFile()).map((file) => join(file.parentPath, file.name)).sort();
  return (await Promise.all(paths.map(async (path) => relative(folder, path) + await readFile(path, 'utf8')))).join();
}

if (process.argv.includes('--check')) {
  const fresh = await mkdtemp(join(tmpdir(), 'journal-client-'));
  await generateInto(fresh);
  if (await contentsOf(fresh) !== await contentsOf(CLIENT_DIR)) {
    console.error(`${CLIENT_DIR} is stale. Run: npm run api:generate`);
    process.exitCode = 1;
  }
  await rm(fresh, {recursive: true});
} else {
  await generateInto(CLIENT_DIR);
}
