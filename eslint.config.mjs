import babelParser from '@babel/eslint-parser';
import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettierConfig from 'eslint-config-prettier';
import { jsdoc } from 'eslint-plugin-jsdoc';
import globals from 'globals';

// A layer may import only the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['redux'],
  ['sync', 'exports'],
  ['api', 'storage'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(APP_LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: toSourcePaths(['components', 'themes', 'translations', 'utils']),
    from: toSourcePaths(APP_LAYERS.flat()),
  },
  { target: ['./src/!(adapters)/**/*', './src/*.{js,jsx}'], from: './src/adapters/**/*' },
  { target: ['./index.js', './src', './packages', './server/src'], from: ['./dev', './test'] },
  { target: './packages', from: ['./src', './server'] },
];

export default [
  {
    ignores: ['**/build/', '**/dist/', '**/coverage/', '**/*.d.ts', 'android/', 'ios/', '.*-data/'],
  },
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.base.recommended,
  ...configs.react.recommended,
  jsdoc({ config: 'flat/recommended-typescript-flavor-error' }),
  prettierConfig,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
      globals: { ...globals.node, __DEV__: 'readonly' },
    },
    rules: {
      'import-x/extensions': ['error', 'ignorePackages', { js: 'never', jsx: 'never' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/no-useless-path-segments': ['error', { noUselessIndex: false }],
      'import-x/prefer-default-export': 'off',
      'jsdoc/require-jsdoc': [
        'error',
        {
          publicOnly: true,
          require: { ClassDeclaration: true },
          contexts: ['VariableDeclarator > ArrowFunctionExpression'],
        },
      ],
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-param': ['error', { checkDestructured: false }],
      'jsdoc/require-param-description': 'off',
      'jsdoc/require-property-description': 'off',
      'jsdoc/require-returns-description': 'off',
      // Outbox items, sync pages and transactions are sequential by design.
      'no-await-in-loop': 'off',
      'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
      // Immer drafts and canvas contexts are meant to be assigned to.
      'no-param-reassign': [
        'error',
        { props: true, ignorePropertyModificationsFor: ['state', 'draft', 'context', 'request'] },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/function-component-definition': ['error', { namedComponents: 'arrow-function' }],
      'react/jsx-props-no-spreading': 'off',
      // React 19 has the automatic JSX runtime and ignores propTypes and defaultProps.
      'react/prop-types': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/require-default-props': 'off',
    },
  },
  {
    files: ['src/components/**'],
    rules: { 'no-restricted-imports': ['error', 'react-redux'] },
  },
  {
    // Node loads these files as ES modules, which need the extension.
    files: ['packages/**/*.js', 'server/**/*.js', '**/*.mjs'],
    rules: {
      'import-x/extensions': ['error', 'ignorePackages'],
    },
  },
  {
    files: ['server/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          configFile: false,
          plugins: [['@babel/plugin-syntax-decorators', { version: 'legacy' }]],
        },
      },
    },
  },
  {
    files: ['{dev,test,tools}/**', '{packages/*,server}/test/**', '**/*.config.{js,mjs,cjs}'],
    rules: {
      'import-x/no-extraneous-dependencies': [
        'error',
        { packageDir: [import.meta.dirname, `${import.meta.dirname}/server`] },
      ],
    },
  },
  {
    // Training imports the server's crop code, so that it cannot differ from inference.
    files: ['tools/reader/**'],
    rules: { 'import-x/no-relative-packages': 'off' },
  },
  { files: ['{dev,tools}/**'], rules: { 'no-console': 'off' } },
  { files: ['**/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/preview/**', 'test/e2e/**', 'tools/screenshots/**'],
    languageOptions: { globals: globals.browser },
  },
];
