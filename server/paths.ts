import {fileURLToPath} from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('./db/migrations', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../app/dist', import.meta.url));
export const CITY_LIST_FILE = fileURLToPath(new URL('../server/places/built/cities.json', import.meta.url));
