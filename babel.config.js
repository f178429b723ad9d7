const path = require('node:path');
const {paths} = require('./tsconfig.json').compilerOptions;

const alias = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.dirname(target),
  ]),
);

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // The preview leaves imports to Metro, which makes them lazy.
      api.caller(caller => caller?.platform === 'web')
        ? {disableImportExportTransform: true}
        : {},
    ],
  ],
  plugins: [
    ['module-resolver', {alias, cwd: __dirname}],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: path.join(__dirname, 'index.js'),
      plugins: [path.join(__dirname, 'scripts/inlineApiUrl.js')],
    },
  ],
});
