import {afterAll, expect, test} from 'vitest';
import {callerAt} from '../testing/fixtures';
import {createScratchInstall} from '../testing/scratchInstall';
import {startIssuer} from '../testing/startIssuer';

const issuer = await startIssuer();
const install = await createScratchInstall();
const server = await install.serve({...issuer.settings, LOG_LEVEL: 'info'});
afterAll(async () => {
  issuer.stop();
  await install.remove();
});

const answer = (fields) => fetch(`${server.url}/api/auth/social/return`, {method: 'POST', body: new URLSearchParams(fields), redirect: 'manual'});

test("a phone's answer goes to the app, whatever else it names", async () => {
  const state = `${server.url}/elsewhere\r\n`;
  const reply = await answer({state, id_token: 'a.b.c', code: 'unused', redirect_uri: state});
  expect(reply.status).toBe(303);
  expect(reply.headers.get('location')).toBe(`activitytracking://signed-in#${new URLSearchParams({state, id_token: 'a.b.c'})}`);
});

test("the web's answer is a page that is not stored, where markup stays text", async () => {
  const reply = await answer({state: 'web.1', user: '"><i>'});
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(await reply.text()).toContain('data-answer="state=web.1&amp;user=%22%3E%3Ci%3E"');
});

test('an answer with no state is refused', async () => {
  expect(await (await answer({id_token: 'a.b.c'})).json()).toEqual({errors: {state: 'The state is missing'}});
});

test('the fullest log holds neither token nor secret', async () => {
  const [idToken, secret] = [await issuer.sign({aud: 'google-web', sub: 'ann'}), 's'.repeat(32)];
  await answer({state: 'phone', id_token: idToken});
  await callerAt(server.url)('POST', '/auth/social', {provider: 'google', idToken, secret});
  await callerAt(server.url)('GET', '/config');
  await expect.poll(server.output, {timeout: 20_000}).toContain('/api/config');
  expect(server.output()).not.toContain(idToken.split('.')[2]);
  expect(server.output()).not.toContain(secret);
});
