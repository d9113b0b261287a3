import {createHash, randomUUID} from 'node:crypto';
import {decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT} from 'jose';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {buildApp} from '../buildApp';
import {spentNonces} from '../db/schema/members';
import {readSettings} from '../settings';
import {callerAt} from '../testing/fixtures';
import {serverForTests} from '../testing/serverForTests';
import {startIssuer} from '../testing/startIssuer';
import {providersOf} from './providers';

const issuer = await startIssuer();
afterAll(issuer.stop);
const providers = providersOf(issuer.settings);
const {url, db, files, join, asNobody} = await serverForTests({providers});

async function proofOf(claims = {}, provider = 'google') {
  const secret = randomUUID();
  const nonce = createHash('sha256').update(secret).digest('hex');
  return {provider, secret, idToken: await issuer.sign({aud: `${provider}-web`, sub: randomUUID(), nonce, ...claims})};
}

const send = (proof) => asNobody('POST', '/auth/social', proof);
const userOf = async (claims?, provider?) => (await send(await proofOf(claims, provider))).body.user;

/** Another server on the same database, with nothing in common in memory. */
async function secondServer(overrides = {}) {
  const app = await buildApp({db, files, providers, signUpsPerMinute: 100, logLevel: 'silent', ...overrides});
  onTestFinished(() => app.close());
  return (payload) => app.inject({method: 'POST', url: '/api/auth/social', payload});
}

test('the first sign-in prefills the name, and later ones keep an edit', async () => {
  const claims = {sub: 'ann', name: 'Ann Lee', email: 'ann@example.com'};
  const {token, user} = (await send(await proofOf(claims))).body;
  expect(user).toMatchObject({displayName: 'Ann Lee', email: 'ann@example.com', onboardingDone: false});
  await callerAt(url, token)('PATCH', '/me', {displayName: 'Annie'});
  expect(await userOf({...claims, aud: issuer.settings.GOOGLE_IOS_CLIENT_ID, email: undefined}))
    .toMatchObject({id: user.id, displayName: 'Annie', email: 'ann@example.com'});
});

test.each([
  [undefined, 'Member'],
  [' \n\0 ', 'Member'],
  [' Zoe\u0308   <b>Lee\ud83d ', 'Zoë <b>Lee'],
  ['n'.repeat(500), 'n'.repeat(40)],
  [`${'n'.repeat(36)} 👩‍👩‍👧`, 'n'.repeat(36)],
])('the name beside an Apple token is tidied and cut between characters (%#)', async (name, displayName) => {
  expect((await send({...await proofOf({}, 'apple'), name})).body.user).toMatchObject({displayName, email: null});
});

test('an account is never joined by e-mail, nor across providers', async () => {
  const member = await join();
  const claims = {sub: 'same', email: member.email};
  const ids = [member.id, (await userOf(claims)).id, (await userOf(claims, 'apple')).id, (await userOf({...claims, sub: 'other'})).id];
  expect(new Set(ids).size).toBe(4);
  expect((await asNobody('POST', '/auth/login', member)).body.user.id).toBe(member.id);

  await userOf({email: 'first@example.com'});
  expect((await asNobody('POST', '/auth/register', {email: 'first@example.com', password: 'long enough'})).status).toBe(200);
});

test('first sign-ins at once make one account', async () => {
  const users = await Promise.all(Array.from({length: 6}, () => userOf({sub: 'twin'})));
  expect(new Set(users.map(({id}) => id)).size).toBe(1);
});

const reissued = (sign) => async () => {
  const proof = await proofOf();
  return {...proof, idToken: await sign(decodeJwt(proof.idToken), decodeProtectedHeader(proof.idToken))};
};
const {privateKey} = await generateKeyPair('RS256');
const FORGED = 'did not come from Google';

test.each([
  ['signed with another key', reissued((claims, header) => new SignJWT(claims).setProtectedHeader(header).sign(privateKey)), FORGED],
  ['that names an unknown key', reissued((claims) => new SignJWT(claims).setProtectedHeader({alg: 'RS256', kid: '?'}).sign(privateKey)), FORGED],
  ['with no signature', reissued((claims) => new UnsecuredJWT(claims).encode()), FORGED],
  ['that is no token', reissued(() => 'a.b'), FORGED],
  ['of another issuer', () => proofOf({iss: 'another'}), FORGED],
  ['with no expiry', () => proofOf({exp: undefined}), FORGED],
  ['that has expired', () => proofOf({exp: Math.floor(Date.now() / 1000) - 61}), 'has expired'],
  ['for another app', () => proofOf({aud: 'another'}), 'was meant for another app'],
  ["for the other provider's client", () => proofOf({aud: 'apple-web'}), 'was meant for another app'],
  ['with no nonce', () => proofOf({nonce: undefined}), 'was started somewhere else'],
])('a token %s is refused', async (_name, makeProof, why) => {
  const reply = await (await secondServer())(await makeProof());
  expect([reply.statusCode, reply.json()]).toEqual([422, {errors: {idToken: `This sign-in ${why}. Try again.`}}]);
});

test('a caught token is useless without the secret, and still works for its owner', async () => {
  const proof = await proofOf();
  expect((await send({...proof, secret: decodeJwt(proof.idToken).nonce})).body.errors.idToken).toContain('started somewhere else');
  expect((await send({...proof, secret: undefined})).body.errors).toEqual({secret: 'The secret is missing'});
  expect((await send(proof)).status).toBe(200);
});

test('a token works once across servers, and stays spent when its account is deleted', async () => {
  const [proof, sendToSecond] = [await proofOf(), await secondServer()];
  const bodies = await Promise.all([send(proof).then(({body}) => body), sendToSecond(proof).then((reply) => reply.json())]);
  const admitted = bodies.filter(({token}) => token);
  expect(admitted).toHaveLength(1);
  expect((await callerAt(url, admitted[0].token)('DELETE', '/me')).status).toBe(204);
  expect((await send(proof)).body.errors.idToken).toContain('has been used already');
});

test('nonces are forgotten long after their tokens expire', async () => {
  await db.insert(spentNonces).values([{nonce: 'old', expiresAt: new Date(0)}, {nonce: 'recent', expiresAt: new Date(Date.now() - 120_000)}]);
  await userOf();
  expect((await db.select().from(spentNonces)).map(({nonce}) => nonce).filter((nonce) => nonce.length < 64)).toEqual(['recent']);
});

test('new accounts count towards the sign-up limit, and returning members do not', async () => {
  const sendToSecond = await secondServer({signUpsPerMinute: 1});
  const statuses = [];
  for (const sub of ['early', 'late', 'early']) statuses.push((await sendToSecond(await proofOf({sub}))).statusCode);
  expect(statuses).toEqual([200, 429, 200]);
});

test('refused tokens count as failed sign-ins', async () => {
  const sendToSecond = await secondServer();
  for (let count = 0; count < 10; count++) expect((await sendToSecond(await proofOf({aud: 'another'}))).statusCode).toBe(422);
  expect((await sendToSecond(await proofOf())).statusCode).toBe(429);
});

test('a provider with no client id is neither offered nor accepted', async () => {
  expect(providersOf(readSettings({}))).toEqual([]);
  const onlyGoogle = providersOf(readSettings({SOCIAL_ISSUER: issuer.settings.SOCIAL_ISSUER, GOOGLE_WEB_CLIENT_ID: 'google-web'}));
  const reply = await (await secondServer({providers: onlyGoogle}))(await proofOf({}, 'apple'));
  expect(reply.json().errors).toEqual({provider: 'This server does not offer sign-in with Apple'});
});

test('keys that cannot be fetched are a 503, and the token is not spent', async () => {
  const keyless = providers.map((setup) => ({...setup, keysUrl: `${setup.keysUrl}-gone`}));
  const proof = await proofOf();
  expect((await (await secondServer({providers: keyless}))(proof)).statusCode).toBe(503);
  expect((await send(proof)).status).toBe(200);
});
