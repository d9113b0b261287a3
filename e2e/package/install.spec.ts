// `npm run test:package`. The first test packs the working tree, and the others take the last commit. All need the npm registry.
import {execFile, spawn} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {fixesNorth} from '@journal/core/tracking/testing/fixesNorth';
import {callerAt} from '@journal/server/testing/fixtures';
import {untilServing} from '@journal/server/testing/spawnServer';
import {uploadedEntries} from '@journal/server/testing/testApi';
import {expect, test} from '@playwright/test';
import {installGps, playFixes} from '../support/fakeGps';
import {finishAndSave, startOuting} from '../support/recordingSteps';
import {openTab, tap} from '../support/steps';
import {mapPins, restingView} from '../support/webMap';

const NAME = 'activity-tracking-social';
const REPOSITORY = resolve('.');
const MEMBER = {email: 'first@example.com', password: 'correct horse'};

// As in a user's own shell: without this repository's tools on the path, or the settings of `npm run` or of a server.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|DATA_DIR|DATABASE_URL|HOST$)/.test(name))),
  PATH: process.env.PATH.split(':').filter((folder) => !folder.includes('node_modules')).join(':'),
  PORT: '0',
};
const run = (cwd, program, ...args) => promisify(execFile)(program, args, {cwd, env});
const pack = async (from, to) => join(to, (await run(from, 'npm', 'pack', '--silent', '--pack-destination', to)).stdout.trim());

const SOURCES = {
  'the tarball of the working tree': (scratch) => pack(REPOSITORY, scratch),
  'the tarball of a fresh clone': (scratch) => run(scratch, 'git', 'clone', REPOSITORY, 'clone').then(() => pack(join(scratch, 'clone'), scratch)),
  'the git repository': () => `git+${pathToFileURL(REPOSITORY)}`,
};

async function register(page, serverUrl) {
  await page.goto(serverUrl);
  await tap(page, 'Create an account');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(MEMBER.email);
  await page.getByRole('textbox', {name: 'Password'}).fill(MEMBER.password);
  await tap(page, 'Create account');
  for (const step of [1, 2, 3]) {
    await page.getByRole('img', {name: `Step ${step} of 3`}).waitFor();
    await tap(page, 'Skip');
  }
}

let scratch;
let server;
test.beforeEach(async () => void (scratch = await mkdtemp(join(tmpdir(), 'journal-package-'))));
test.afterEach(async () => {
  await server?.stop();
  await rm(scratch, {recursive: true});
});

for (const [source, prepare] of Object.entries(SOURCES)) {
  test(`installed from ${source}, the command registers a member, saves a walk and shows it on the map`, async ({page}) => {
    const home = join(scratch, 'my journal');
    await mkdir(home);
    await writeFile(join(home, 'package.json'), '{}');
    await run(home, 'npm', 'install', '--prefer-offline', await prepare(scratch));
    await rm(join(scratch, 'clone'), {recursive: true, force: true});
    const listInstalled = () => readdir(join(home, 'node_modules'), {recursive: true});
    const installed = await listInstalled();
    expect(installed.filter((name) => ['expo', 'react', 'tsx', 'typescript', 'esbuild', '@journal'].includes(name))).toEqual([]);

    const command = join(home, 'node_modules', '.bin', NAME);
    expect((await run(home, command, '--help')).stdout).toContain(`Usage: ${NAME}`);
    server = await untilServing(spawn(command, {cwd: home, env}));
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('response', (response) => response.status() >= 400 && faults.push(`${response.status()} ${response.url()}`));

    await installGps(page);
    await register(page, server.url);
    await startOuting(page, 'Walk');
    await playFixes(page, fixesNorth(200, 0));
    await finishAndSave(page);
    await openTab(page, 'Map');
    await restingView(page);
    await expect(mapPins(page)).toHaveAccessibleName(/^Walk/);
    await page.screenshot({path: test.info().outputPath('map.png')});

    const {body: session} = await callerAt(server.url)('POST', '/auth/login', MEMBER);
    await expect.poll(() => uploadedEntries(server.url, session)).toMatchObject([{type: 'walk', distanceM: expect.closeTo(200, 0)}]);
    expect((await callerAt(server.url, session.token)('GET', '/places?q=zurich')).body.cities[0].name).toBe('Zürich');
    expect(faults).toEqual([]);
    expect(await server.stop()).toBe(0);

    const reset = run(home, command, 'reset-password', MEMBER.email);
    reset.child.stdin.end('another password\n');
    expect((await reset).stdout).toContain('has the new password');
    await run(home, command, 'backup', 'backup.tar.gz');
    expect(['data/database', 'backup.tar.gz'].map((name) => existsSync(join(home, name)))).toEqual([true, true]);
    expect(await listInstalled()).toEqual(installed);
  });
}
