import {fileURLToPath} from 'node:url';
import {spawnServer} from './spawnServer';

/** The test server as a process of its own, on a free port. */
export const spawnTestServer = (env?: Record<string, string>) => spawnServer(fileURLToPath(new URL('./serve.ts', import.meta.url)), env);
