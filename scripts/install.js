// Installs the dependencies if they are missing or stale. It uses none itself, so it runs on a fresh clone.
// With --tests it also builds better-sqlite3, which only the tests need and which can take minutes.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

const INSTALLED_LIST = 'node_modules/.package-lock.json';

const packagesIn = (path) => JSON.parse(readFileSync(path, 'utf8')).packages;

function isInstalled() {
  if (!existsSync(INSTALLED_LIST)) return false;
  const installed = packagesIn(INSTALLED_LIST);
  return Object.entries(packagesIn('package-lock.json')).every(([path, {version, optional, devOptional}]) =>
    !path.includes('node_modules/') || (installed[path] ? installed[path].version === version : optional || devOptional));
}

const isSqliteBuilt = () => spawnSync(process.execPath, ['-e', 'new (require("better-sqlite3"))(":memory:")']).status === 0;

function run(announcement, command) {
  console.log(announcement);
  const {status} = spawnSync(command, {shell: true, stdio: 'inherit'});
  if (status !== 0) process.exit(status ?? 1);
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node 20.19 or newer, and you have ${process.versions.node}.`);
  process.exit(1);
}

if (!isInstalled()) run('Installing dependencies...', 'npm install --no-save --ignore-scripts --include=dev --loglevel=error');
if (process.argv.includes('--tests') && !isSqliteBuilt()) run('Building SQLite for the tests, once...', 'npm rebuild better-sqlite3');
