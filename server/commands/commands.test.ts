import {existsSync, statSync} from 'node:fs';
import {rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {version} from '../../package.json';
import {callerAt, joinAt, walkOf} from '../testing/fixtures';
import {createScratchInstall} from '../testing/scratchInstall';
import {TEST_DATABASE_URL} from '../testing/scratchPostgres';

const SLOW = {timeout: 300_000};

const failure = (code, message) => ({code, stdout: '', stderr: expect.stringContaining(message)});

describe('before any server has run', async () => {
  const {run, folder, settings, remove} = await createScratchInstall();
  afterAll(remove);

  test.concurrent('--help names every command, and --version the release', SLOW, async () => {
    const help = expect.stringMatching(/^Usage: activity-tracking-social[^]+serve[^]+reset-password[^]+backup[^]+restore[^]+DATA_DIR/);
    expect(await run(['--help'])).toEqual({code: 0, stdout: help, stderr: ''});
    expect(await run(['--version'])).toEqual({code: 0, stdout: `${version}\n`, stderr: ''});
  });

  test.concurrent.each([
    [['bakup', 'file'], 'Did you mean backup?'],
    [['reset-password', 'a@example.com', 'a password'], 'too many arguments'],
  ])('%j is a usage error', SLOW, async (args, message) => {
    expect(await run(args)).toEqual(failure(2, message));
  });

  test.concurrent('a command with the wrong settings or file says so, and creates nothing', SLOW, async () => {
    const path = join(folder, 'notes.txt');
    expect(await run(['backup', path])).toEqual(failure(1, TEST_DATABASE_URL ? 'holds no journal' : `no database in ${settings.DATA_DIR}`));
    await writeFile(path, 'Not a backup');
    expect(await run(['restore', path])).toEqual(failure(1, 'is damaged or is not a backup'));
    expect(existsSync(settings.DATA_DIR)).toBe(false);
  });
});

test("reset-password sets a password from standard input, and ends that member's sessions only", SLOW, async () => {
  const {serve, run, remove} = await createScratchInstall();
  onTestFinished(remove);
  let server = await serve();
  const [member, other] = [await joinAt(server.url), await joinAt(server.url)];
  const reset = (email, input) => run(['reset-password', email], {input});
  if (!TEST_DATABASE_URL) {
    expect(await reset(member.email, 'while it runs\n')).toEqual(failure(1, 'stop that server first'));
    await server.stop();
  }

  expect(await reset('nobody@example.com', 'long enough\n')).toEqual(failure(1, 'No member signs in with nobody@example.com'));
  expect(await reset(other.email, 'short\n')).toEqual(failure(1, 'Use at least 8 characters'));
  expect(await reset(other.email, '')).toEqual(failure(1, 'No password was given'));
  expect(await reset(` ${member.email.toUpperCase()}`, 'cafe\u0301 au lait\r\n'))
    .toEqual({code: 0, stdout: `${member.email} has the new password, and is signed out on every device.\n`, stderr: ''});

  if (!TEST_DATABASE_URL) server = await serve();
  const statusAs = async ({token}) => (await callerAt(server.url, token)('GET', '/routes')).status;
  const signIn = async (password) => (await callerAt(server.url)('POST', '/auth/login', {email: member.email, password})).status;
  expect([await statusAs(member), await statusAs(other)]).toEqual([401, 200]);
  expect([await signIn(member.password), await signIn('caf\u00e9 au lait')]).toEqual([422, 200]);
});

test(`backup and restore move an embedded install to ${TEST_DATABASE_URL ? 'PostgreSQL' : 'another folder'}`, SLOW, async () => {
  const [source, target] = [await createScratchInstall({isEmbedded: true}), await createScratchInstall()];
  for (const {remove} of [source, target]) onTestFinished(remove);
  const before = await source.serve();
  const {id, token, call, upload} = await joinAt(before.url);
  const walk = walkOf({routeImageUrl: (await upload()).body.url});
  await call('POST', '/entries', walk);
  const read = (url) => Promise.all([`/entries/${walk.id}`, walk.routeImageUrl].map(async (path) => (await callerAt(url, token)('GET', path)).bytes));
  const held = await read(before.url);
  await before.stop();

  const path = join(source.folder, 'my backup.tar.gz');
  expect(await source.run(['backup', path])).toEqual({code: 0, stdout: `Wrote ${path}\n`, stderr: ''});
  expect(statSync(path).mode & 0o077).toBe(0);
  expect(await target.run(['restore', path])).toMatchObject({code: 0, stderr: ''});
  expect(await read((await target.serve()).url)).toEqual(held);

  await rm(join(source.settings.DATA_DIR, 'media', id), {recursive: true});
  expect(await source.run(['backup', `${path}.2`])).toEqual(failure(1, '1 of its photos had no file'));
});
