const path = require('node:path');
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

const APP = path.resolve(module.path, '../..');
const STYLED = ['components', 'routes'].map((folder) => path.join(APP, folder));

// Metro makes the same swap, which is what gives `className` its meaning on a phone.
module.exports = (request, options) => {
  const isStyled = request === 'react-native' && STYLED.some((folder) => options.basedir.startsWith(folder));
  return resolveForWorklets(isStyled ? 'react-native-css/components' : request, {
    ...options,
    defaultResolver: (name, {extensions}) => resolveForReactNative(name, {...options, extensions}),
  });
};
