// Every file that the server reads, for `files` in package.json to list. Each path holds from the bundle in dist/ too.
import {fileURLToPath} from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../server/db/migrations', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../app/dist', import.meta.url));
export const CITY_LIST_FILE = fileURLToPath(new URL('../server/places/built/cities.json', import.meta.url));
