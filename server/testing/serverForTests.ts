import {afterAll} from 'vitest';
import {callerAt, joinAt} from './fixtures';
import {startTestServer} from './startTestServer';

/** One server for a test file. Its tests stay apart by each joining as a new member. */
export async function serverForTests(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return {...server, join: () => joinAt(server.url), asNobody: callerAt(server.url)};
}
