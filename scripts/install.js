// Installs the dependencies if they are missing or stale. It uses none itself, so it runs on a fresh clone.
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

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node 20.19 or newer, and you have ${process.versions.node}.`);
  process.exit(1);
}

if (!isInstalled()) {
  console.log('Installing dependencies...');
  const command = 'npm install --no-save --ignore-scripts --include=dev --loglevel=error';
  process.exit(spawnSync(command, {shell: true, stdio: 'inherit'}).status ?? 1);
}
