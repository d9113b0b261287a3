import {spawnTestServer} from '@journal/server/testing/spawnTestServer';
import {signUp} from '@journal/server/testing/testApi';
import {test as base, expect} from '@playwright/test';

export {expect};

export const test = base.extend({
  /** The real server on an in-memory database, one for each worker. */
  serverUrl: [async ({}, provide) => {
    const server = await spawnTestServer();
    await provide(server.url);
    await server.stop();
  }, {scope: 'worker'}],

  baseURL: ({serverUrl}, provide) => provide(serverUrl),

  /** A new member, not yet signed in: seed their history first, then call signIn. */
  member: async ({serverUrl}, provide) => provide(await signUp(serverUrl)),

  page: async ({page}, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});
