// Builds the web app unless app/dist was made from these very sources.
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const STAMP = 'app/dist/.sources';
const NOT_A_SOURCE = /^(\..*|node_modules|dist|public|ios|android|testing)$|\.test\.tsx?$|\.tsbuildinfo$/;

const sourcesIn = (folder: string): string[] => readdirSync(folder, {withFileTypes: true})
  .filter(({name}) => !NOT_A_SOURCE.test(name))
  .flatMap((found) => found.isDirectory() ? sourcesIn(join(folder, found.name)) : [join(folder, found.name)]);

const hash = createHash('sha256');
for (const path of ['package-lock.json', ...sourcesIn('app'), ...sourcesIn('core')].sort()) hash.update(path).update(readFileSync(path));
const fingerprint = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  console.log('Building the web app...');
  // The web app talks to the server that serves it, whatever address a phone is given.
  const env = {...process.env, API_URL: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
  const {status} = spawnSync('npm run --silent build:web', {shell: true, stdio: ['ignore', 'ignore', 'inherit'], env});
  if (status !== 0) {
    console.error('The web app did not build. For the whole output, run: npm run build:web');
    process.exit(1);
  }
  writeFileSync(STAMP, fingerprint);
}
