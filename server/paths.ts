import {fileURLToPath} from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('./db/migrations', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../app/dist', import.meta.url));
