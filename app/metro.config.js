const {getDefaultConfig} = require('expo/metro-config');
const {withNativewind} = require('nativewind/metro');

const config = getDefaultConfig(module.path);
config.resolver.assetExts.push('wasm');

module.exports = withNativewind(config, {disableTypeScriptGeneration: true});
