import {spawnSync} from 'node:child_process';
import {findBrowser} from './findBrowser';

if (findBrowser()) {
  process.exitCode = spawnSync('npm run --silent prepare:web && playwright test --project product', {shell: true, stdio: 'inherit'}).status ?? 1;
} else {
  console.log('Skipped the browser tests in e2e/: found no Chromium or Chrome.');
  console.log('Install one (on Debian: apt-get install chromium), or set CHROME_PATH to its program.');
  process.exitCode = process.env.CI === 'true' ? 1 : 0;
}
