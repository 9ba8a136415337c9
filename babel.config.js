const { getHermescPath } = require('./hermesc');
const { paths } = require('./tsconfig.json').compilerOptions;

// tsconfig.json is the single declaration of the path aliases.
const alias = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias, cwd: 'packagejson' }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Hermes does not optimize worklets that it evaluates from source, so
    // release builds precompile them.
    [
      'react-native-worklets/plugin',
      { hermesBytecode: true, getHBCBinary: getHermescPath },
    ],
  ],
};
