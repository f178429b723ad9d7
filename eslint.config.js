const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const DEVELOPMENT_IMPORTS = ['@dev/*', '**/dev/**', '**/server/**'];

/** The layers that each layer of src/ may import. Screens and navigation may import any. */
const ALLOWED_LAYERS = {
  domain: [],
  theme: [],
  services: [],
  i18n: ['domain'],
  components: ['domain', 'theme', 'i18n', 'services'],
  storage: ['domain', 'services'],
  api: ['domain', 'services'],
  files: ['domain', 'i18n', 'services', 'theme'],
  store: ['domain', 'services', 'storage', 'api'],
  sync: ['domain', 'services', 'storage', 'api', 'store'],
};
const ALL_LAYERS = [
  ...Object.keys(ALLOWED_LAYERS),
  'hooks',
  'navigation',
  'screens',
];

function restrictImports(files, group) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [{group}]}]},
  };
}

function restrictLayer([layer, allowedLayers]) {
  const forbiddenImports = ALL_LAYERS.filter(
    other => other !== layer && !allowedLayers.includes(other),
  ).map(other => `@${other}/*`);
  const frameworkImports = layer === 'domain' ? ['react', 'react-*'] : [];
  return restrictImports(
    [`src/${layer}/**`],
    [...DEVELOPMENT_IMPORTS, ...forbiddenImports, ...frameworkImports],
  );
}

module.exports = defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    'dist',
    'playwright-report',
    'src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {files: ['dev/testing/*.js'], languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {'@typescript-eslint/no-non-null-assertion': 'off'},
  },
  restrictImports(['src/**'], DEVELOPMENT_IMPORTS),
  restrictImports(['src/hooks/**'], [...DEVELOPMENT_IMPORTS, '@screens/*']),
  Object.entries(ALLOWED_LAYERS).map(restrictLayer),
);
