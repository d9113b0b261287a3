import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

/** Changes when any of the files does. Their paths start from this folder. */
export const fingerprintOf = (files: string[]): string =>
  files.reduce((hash, file) => hash.update(readFileSync(new URL(file, import.meta.url))), createHash('sha256')).digest('hex').slice(0, 16);
