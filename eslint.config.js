const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FEATURES = readdirSync(`${__dirname}/src/features`);

/** What each directory of src/ may import from src/, beside itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components/ui/message-screen.tsx'],
  ...Object.fromEntries(
    FEATURES.map((name) => [
      `features/${name}`,
      ['components', 'hooks', 'store', 'services', 'content', 'rules', 'typesetting', 'constants'],
    ]),
  ),
  'components/ui': ['hooks/use-theme.ts', 'rules', 'constants'],
  'components/content': [
    'components/ui',
    'hooks/use-theme.ts',
    'content',
    'rules',
    'typesetting',
    'constants',
  ],
  'components/plan': ['components/ui', 'rules', 'constants'],
  hooks: [
    'components/ui/navigation.ts',
    'components/plan/editor-props.ts',
    'store',
    'services',
    'content',
    'rules',
    'constants',
  ],
  store: ['services/services.ts', 'services/billing.ts', 'content', 'rules'],
  services: ['rules'],
  content: ['rules', 'typesetting', 'constants'],
  rules: [],
  typesetting: [],
  constants: [],
};

const HERMES_MESSAGE = 'Hermes does not reliably support this.';

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '**/.expo',
    '**/dist',
    'src/content/generated',
    'test-results',
    'ios',
    'android',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src', './modules'],
              from: ['./dev', './test', './tools', './content'],
            },
            { target: './modules', from: './src' },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowed].map((name) => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.pattern=/\\\\[pP]\\{/]', message: HERMES_MESSAGE },
      ],
    },
  },
]);
