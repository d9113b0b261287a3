import {LIMITS} from '@journal/core/limits';
import {afterEach, expect, test, vi} from 'vitest';
import {serverForTests} from '../testing/serverForTests';

const PROXY = '192.0.2.1';
const {app, join} = await serverForTests({signUpsPerMinute: LIMITS.signUpsPerMinute, trustedProxies: [PROXY]});
const {email, password} = await join();

// Injected calls open no socket, so they can come from any address.
const post = (call, payload, remoteAddress, headers = {}) => app.inject({method: 'POST', url: `/api/auth/${call}`, payload, remoteAddress, headers});
const guess = (address, headers?) => post('login', {email, password: 'a wrong guess'}, address, headers);
const signIn = (address, headers?) => post('login', {email, password}, address, headers);
const statusesOf = async (count, send) => (await Promise.all(Array.from({length: count}, send))).map(({statusCode}) => statusCode).sort();

afterEach(() => vi.useRealTimers());

test('ten failed sign-ins shut out that address for a minute, and no other', async () => {
  expect(await statusesOf(12, () => guess('192.0.2.10'))).toEqual([...Array(10).fill(422), 429, 429]);
  const refused = await signIn('192.0.2.10');
  expect(refused.json().message).toContain('10 failed sign-ins a minute');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await signIn('192.0.2.11')).statusCode).toBe(200);
  vi.useFakeTimers({toFake: ['Date'], now: Date.now() + 60_000});
  expect((await signIn('192.0.2.10')).statusCode).toBe(200);
});

test('sign-ins that succeed are not counted', async () => {
  expect(await statusesOf(15, () => signIn('192.0.2.20'))).toEqual(Array(15).fill(200));
});

test('the thirty-first sign-up of a minute is refused', async () => {
  const signUp = (_, index) => post('register', {email: `crowd${index}@example.com`, password}, '192.0.2.30');
  expect(await statusesOf(31, signUp)).toEqual([...Array(30).fill(200), 429]);
});

test('a forwarded address counts only when a trusted proxy gives it', async () => {
  const from = (address) => ({'x-forwarded-for': address});
  await statusesOf(10, () => guess(PROXY, from('192.0.2.40')));
  expect((await signIn(PROXY, from('192.0.2.40'))).statusCode).toBe(429);
  expect((await signIn(PROXY, from('192.0.2.41'))).statusCode).toBe(200);
  expect((await signIn('192.0.2.40', from('192.0.2.41'))).statusCode).toBe(429);
});
