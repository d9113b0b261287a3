import {resolve} from 'node:path';
import {expect, test} from 'vitest';
import {readSettings} from './settings';

test('by default only this machine is served, and an empty variable is unset', () => {
  expect(readSettings({PORT: '', DATABASE_URL: ' '})).toEqual({PORT: 3000, HOST: '127.0.0.1', DATA_DIR: resolve('data'), LOG_LEVEL: 'warn'});
});

test('a list may have spaces', () => {
  expect(readSettings({TRUST_PROXY: '10.0.0.0/8, ::1 ,loopback'}).TRUST_PROXY).toEqual(['10.0.0.0/8', '::1', 'loopback']);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATA_DIR', 'node_modules/activity-tracking-social/data'],
  ['DATABASE_URL', 'mysql://localhost/journal'],
  ['BASEMAP_FILE', 'missing.pmtiles'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(new RegExp(`^${name} must `));
});
