import { defineConfig } from 'eslint-config-hyoban'

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform. Node and Chromium have it, so no test would fail.'
const MISSING_INTL_MEMBERS = ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']
const MISSING_METHODS = ['formatRange', 'formatRangeToParts', 'formatToParts', 'toSorted']

export default defineConfig(
  {
    lessOpinionated: true,
    react: true,
    tailwindcss: false,
    // Its rules trade readability for micro-optimizations, and some of their fixes change behaviour.
    e18e: false,
    stylistic: { experimental: false },
    ignores: ['packages/db/migrations', '**/*.md'],
  },
  {
    files: ['**/*.{js,cjs,mjs,ts,tsx}'],
    rules: {
      'no-nested-ternary': 'error',
      'antfu/no-top-level-await': 'off',
      'node/prefer-global/buffer': 'off',
      'node/prefer-global/process': 'off',
    },
  },
  {
    name: 'recado/hermes',
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'apps/mobile/index.ts', 'packages/contracts/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_MEMBERS.map(property => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        { selector: 'Property[key.name="notation"][value.value="compact"]', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Metro bundles the whole package. Import the single module.',
        })),
      ],
    },
  },
  {
    name: 'recado/routes',
    files: ['apps/mobile/app/**/*.tsx'],
    rules: { 'react-refresh/only-export-components': 'off' },
  },
  {
    name: 'recado/jest',
    files: ['apps/mobile/test/*.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    name: 'recado/tooling',
    files: ['apps/*/dev/**', 'apps/server/bench/**', 'e2e/**', 'scripts/**'],
    rules: { 'no-alert': 'off', 'no-console': 'off' },
  },
)
