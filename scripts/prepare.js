// npm runs this when it packs the folder, for `npm pack` and for an install from git, but also after each install in a clone.
// Only a pack needs the build, and only then is npm_package_resolved set. It uses no dependency, so it runs on a fresh clone.
import {spawnSync} from 'node:child_process';

if (process.env.npm_package_resolved) {
  // The flags of the outer command would reach the inner ones, and its stdout is the tarball's name.
  const env = {...process.env, npm_config_global: 'false', npm_config_dry_run: 'false', npm_config_json: 'false'};
  process.exitCode = spawnSync('npm run --silent build:package', {shell: true, stdio: ['ignore', process.stderr, 'inherit'], env}).status ?? 1;
}
