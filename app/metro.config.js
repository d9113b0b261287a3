const {readdirSync} = require('node:fs');
const {join} = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {withNativewind} = require('nativewind/metro');

const CORE = join(module.path, '../core');
const coreFiles = readdirSync(CORE, {recursive: true}).map((file) => [join(CORE, file), true]);

const config = getDefaultConfig(module.path);
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, not at launch. That costs a call at each use, which core's inner loops are spared.
config.transformer.getTransformOptions = async () =>
  ({transform: {experimentalImportSupport: true, inlineRequires: {blockList: Object.fromEntries(coreFiles)}}});

module.exports = withNativewind(config, {disableTypeScriptGeneration: true});
