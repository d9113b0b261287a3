const {readdirSync} = require('node:fs');
const {join} = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');
const {withNativewind} = require('nativewind/metro');

const CORE = join(module.path, '../core');
// The entry must set Expo up before anything else, and core's inner loops cannot afford a call at each use of an import.
const EAGER_FILES = [join(module.path, 'index.ts'), ...readdirSync(CORE, {recursive: true}).map((file) => join(CORE, file))];
const blockList = Object.fromEntries(EAGER_FILES.map((file) => [file, true]));

const config = getDefaultConfig(module.path);
config.resolver.assetExts.push('wasm');
// Elsewhere a module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({transform: {experimentalImportSupport: true, inlineRequires: {blockList}}});

module.exports = withNativewind(config, {disableTypeScriptGeneration: true});
