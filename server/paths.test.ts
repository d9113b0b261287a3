import {readdirSync, readFileSync} from 'node:fs';
import {relative, sep} from 'node:path';
import {expect, test} from 'vitest';
import {files} from '../package.json';
import * as paths from './paths';

test.each(Object.entries(paths))('the package ships %s', (_name, path) => {
  const shipped = `${relative('.', path).replaceAll(sep, '/')}/`;
  expect(files.filter((listed) => shipped.startsWith(`${listed}/`))).toHaveLength(1);
});

test('no other module finds a file by its own location, which bundling changes', () => {
  const modules = readdirSync('server', {recursive: true}).filter((name) => name.endsWith('.ts') && !/test|node_modules/.test(name));
  expect(modules.filter((name) => readFileSync(`server/${name}`, 'utf8').includes('import.meta'))).toEqual(['paths.ts']);
  expect(readFileSync('server/paths.ts', 'utf8')).not.toMatch(/URL\('(?!\.\.\/)/);
});
