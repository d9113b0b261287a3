import {RELAY_PATH} from '@journal/core/members/socialSignIn';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {documentedServer} from '../testing/documentedServer';
import {SAMPLE_CALLS} from '../testing/sampleCalls';

const {app, join, newScene, send} = await documentedServer();

const ODD_VALUES_A_FIELD = 5;
const ODD_FRAMINGS_A_CALL = 8;

const ODD_TEXTS = [
  '', ' ', '\0', 'a\0@b.c', '\ud800', 'a\udc00@b.c', '\u202e\ufffe', "'; --", '%', '\\', '../..', '__proto__', 'ﷺ'.repeat(40), 'x'.repeat(5000),
  '0000-01-01T00:00:00Z', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999Z', '9999-12-31T23:59:59-23:59', '+275760-09-13T00:00:00Z',
  '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', `/api/media/${'f'.repeat(32)}`, 'NaN', '1e999', 'a.b.c',
];
const ODD_NUMBERS = [0, -1, 0.5, 90, -90, 180, -180, 5e-324, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 2 ** 53 - 1, 8.64e15, 1e308, -1e308];
const ODD_SHAPES = [undefined, null, true, [], [null], [[]], {}, {length: 1e9}, {toString: 1}];

/** Mostly of the field's own type, since those get past the first check. */
const oddValueFor = (value) => fc.oneof(
  {weight: 6, arbitrary: fc.constantFrom(...{string: ODD_TEXTS, number: ODD_NUMBERS}[typeof value] ?? ODD_SHAPES)},
  {weight: 1, arbitrary: fc.constantFrom(...ODD_TEXTS, ...ODD_NUMBERS, ...ODD_SHAPES.slice(0, -1))},
  {weight: 1, arbitrary: fc.string({unit: 'binary'})},
);

const fieldsOf = (holder) => Object.entries(holder).filter(([key, value]) => value !== undefined && key !== 'file')
  .flatMap(([key, value]) => [...key === 'query' ? [] : [[holder, key]], ...value instanceof Object ? fieldsOf(value) : []]);

const MULTIPART = 'multipart/form-data; boundary=x';
const partOf = (disposition, rest) => `--x\r\nContent-Disposition: form-data; ${disposition}\r\n${rest}`;
const oddFraming = fc.record({
  query: fc.constantFrom('&%', '&%00=%00', '&id=%ED%A0%80', '&__proto__=1', '&page=1&page=2&cursor=a&cursor=b&name=a&q=a&since=a&lat=1'),
  payload: fc.constantFrom(
    '', '{', 'null', '[]', '"text"', '1e999', '{"__proto__":{}}', '{"constructor":{"prototype":1}}', Buffer.from([0xff, 0xfe, 0]),
    '['.repeat(9000) + ']'.repeat(9000), partOf('name="file"; filename="\0"', '\r\ncut short'), partOf('name="__proto__"', '\r\n1\r\n--x--'),
    partOf('name="file"', 'Content-Type: application/json\r\n\r\n{\r\n--x--'),
  ),
  headers: fc.record({
    'content-type': fc.constantFrom('application/json', 'application/json; charset=utf-16', 'text/plain', ';', 'multipart/form-data', MULTIPART),
    'content-encoding': fc.constantFrom('gzip', 'nonsense'),
    'accept-encoding': fc.constantFrom('nonsense', 'gzip;q=x', '*;q=0', 'constructor'),
    'range': fc.constant('bytes=9-1'),
  }, {requiredKeys: []}),
}, {requiredKeys: []});

function expectNoFault({statusCode, headers, body}, sent) {
  expect(statusCode, `${JSON.stringify(sent)?.slice(0, 300)} got ${body.slice(0, 300)}`).toBeLessThan(500);
  if (statusCode >= 400 && !headers['content-encoding']) expect(JSON.parse(body)).toHaveProperty(statusCode === 422 ? 'errors' : 'message');
}

const scene = await newScene();

const seededCalls = SAMPLE_CALLS.map(([operationId, about, , requestIn], index) => ({operationId, about, requestIn, seed: 100 * index}));

test.each(seededCalls)('no malformed $operationId $about gets a 500', async ({operationId, requestIn, seed}) => {
  const endsSession = ['signOut', 'deleteAccount'].includes(operationId);
  const sendAsMember = async (request, raw) => send(operationId, request, (endsSession ? await join() : scene.owner).token, raw);

  for (const [index, [holder, key]] of fieldsOf(await requestIn(scene)).entries()) {
    for (const odd of fc.sample(oddValueFor(holder[key]), {seed: seed + index, numRuns: ODD_VALUES_A_FIELD, unbiased: true})) {
      const request = await requestIn(scene);
      fieldsOf(request)[index][0][key] = odd;
      expectNoFault(await sendAsMember(request), request);
    }
  }
  for (const raw of fc.sample(oddFraming, {seed, numRuns: ODD_FRAMINGS_A_CALL, unbiased: true})) {
    expectNoFault(await sendAsMember(await requestIn(scene), raw), raw);
  }
});

test('whatever of that was accepted can be read back, by its owner and by a follower', async () => {
  const {owner} = scene;
  const follower = await join();
  await follower.call('PUT', `/follows/${owner.id}`);
  const statuses = await Promise.all(['/me', '/routes', '/achievements', '/favourites'].map(async (path) => (await owner.call('GET', path)).status));
  for (let cursor = ''; cursor !== null;) {
    const {items, nextCursor} = (await follower.call('GET', `/feed?cursor=${cursor}`)).body;
    for (const {id} of items) statuses.push((await follower.call('GET', `/entries/${id}`)).status);
    cursor = nextCursor;
  }
  expect([statuses.length > 20, new Set(statuses)]).toEqual([true, new Set([200])]);
});

test("no malformed provider's answer or token gets a 500", async () => {
  for (const odd of ODD_TEXTS) {
    const answer = {state: odd, id_token: odd, user: odd};
    expectNoFault(await app.inject({method: 'POST', url: `/api${RELAY_PATH}`, payload: answer}), answer);
    expect((await send('getAccount', {}, odd)).statusCode).toBe(401);
  }
});
