import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED_AT = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findBrowser(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = [...ON_PATH.flatMap((name) => folders.map((folder) => join(folder, name))), ...INSTALLED_AT];
  return process.env.CHROME_PATH ?? candidates.find((path) => existsSync(path));
}

/** The web map needs WebGL, which a machine with no GPU draws in software. */
export const browserLaunchOptions = (): {executablePath: string | undefined; args: string[]} =>
  ({executablePath: findBrowser(), args: ['--enable-unsafe-swiftshader']});
