import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOL_FILES = ['{dev,test,bench,scripts}/**', '*.config.{js,mjs,ts}'];

// The directories that each directory may import, besides models/ and utils/.
const ALLOWED_IMPORTS = {
  models: [],
  utils: [],
  styles: [],
  widgets: [],
  data: ['assets'],
  storage: ['data'],
  operations: ['storage', 'data'],
  sync: ['operations', 'storage', 'data'],
  store: ['sync', 'operations', 'storage', 'data'],
  services: ['widgets', 'styles', 'components'],
  components: ['context', 'styles', 'assets', 'data'],
  context: ['components', 'styles', 'assets', 'data'],
  screens: ['components', 'context', 'store', 'data', 'styles'],
  navigation: ['screens', 'components', 'context', 'store', 'styles'],
  tasks: ['operations', 'data'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: directory,
    from: '.',
    except: [
      ...new Set([directory, 'models', 'utils', 'node_modules', ...allowed]),
    ],
  })),
  {
    target: ['App.tsx', 'index.ts', 'createRuntime.ts'],
    from: ['dev', 'test', 'bench', 'scripts'],
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this.';

export default [
  {
    ignores: [
      '{server,ios,android,screenshots,coverage}/',
      '**/{dist,.expo}/',
      'storage/migrations/',
      'models/api.generated.ts',
    ],
  },
  plugins.stylistic,
  plugins.importX,
  ...configs.base.recommended,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.react.recommended,
  plugins.typescriptEslint,
  ...configs.base.typescript,
  ...configs.react.typescript,
  prettier,
  {
    rules: {
      // Logic files have named exports.
      'import-x/prefer-default-export': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      // Metro resolves extensions and tsc checks every import.
      'import-x/extensions': 'off',
      'import-x/no-rename-default': 'off',
      // dev/package.json marks an Expo project root, not a package.
      'import-x/no-relative-packages': 'off',
      // Hermes runs for...of natively, and sequential awaits are deliberate.
      'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement'],
      'no-await-in-loop': 'off',
      // The JSX runtime is automatic and props are typed.
      'react/react-in-jsx-scope': 'off',
      'react/require-default-props': 'off',
      'react/jsx-props-no-spreading': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // One program for all files; dev/tsconfig.json exists only because Expo requires it.
    languageOptions: {
      parserOptions: { projectService: false, project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      // tsc checks that a switch over a union is exhaustive.
      'default-case': 'off',
      'consistent-return': 'off',
      '@typescript-eslint/consistent-return': 'off',
    },
  },
  {
    ignores: [...TEST_FILES, ...TOOL_FILES],
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_IN_HERMES },
        { name: 'Buffer', message: MISSING_IN_HERMES },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'formatToParts', message: MISSING_IN_HERMES },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
          property => ({
            object: 'Intl',
            property,
            message: MISSING_IN_HERMES,
          }),
        ),
      ],
    },
  },
  {
    files: ['{data,storage,operations,sync,store,screens,tasks}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        'ForInStatement',
        'LabeledStatement',
        {
          selector:
            "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the current time from services.clock.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, ...TOOL_FILES],
    rules: {
      'import-x/no-extraneous-dependencies': 'off',
      'no-console': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {
        __dirname: 'readonly',
        module: 'writable',
        require: 'readonly',
      },
    },
  },
  {
    // A widget layout is serialized to a string, and its elements are not HTML.
    files: ['widgets/**'],
    rules: {
      'react/destructuring-assignment': 'off',
      'jsx-a11y/anchor-is-valid': 'off',
      'jsx-a11y/heading-has-content': 'off',
    },
  },
];
