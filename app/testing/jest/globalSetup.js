const {mkdtempSync, readFileSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {spawnServer} = require('../../../server/testing/spawnServer');
const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');
const {compile} = require('react-native-css/compiler');

async function compileNativeStyles() {
  const from = path.resolve(module.path, '../../utils/global.css');
  const {css} = await postcss([tailwind()]).process(readFileSync(from, 'utf8'), {from});
  const folder = mkdtempSync(path.join(tmpdir(), 'native-styles-'));
  process.on('exit', () => rmSync(folder, {recursive: true}));
  process.env.NATIVE_STYLES_FILE = path.join(folder, 'styles.json');
  writeFileSync(process.env.NATIVE_STYLES_FILE, JSON.stringify(compile(css).stylesheet()));
}

module.exports = async () => {
  const [server] = await Promise.all([spawnServer(path.resolve(module.path, '../../../server/testing/serve.ts')), compileNativeStyles()]);
  process.env.API_URL = server.url;
  globalThis.testServer = server;
};
