// Compiles the command, with core, into one file that plain Node runs. npm installs the package's dependencies beside it.
import {build} from 'esbuild';
import {bin, dependencies, name} from '../package.json';

await build({
  entryPoints: ['server/main.ts'],
  outfile: bin[name as keyof typeof bin],
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  banner: {js: '#!/usr/bin/env node'},
});
