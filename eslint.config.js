import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const FEATURES = [
  'calendar',
  'compass',
  'introduction',
  'journal',
  'library',
  'lore',
  'personalData',
  'progress',
  'quiz',
  'reader',
  'runes',
  'search',
  'settings',
  'startup',
  'today',
];
const PURE_DIRECTORIES = [
  'backup',
  'calendar',
  'compass',
  'geometry',
  'journal',
  'lore',
  'names',
  'text',
  'practice',
  'quiz',
  'runes',
  'search',
  'speech',
  'xp',
];

const importZones = [
  { target: './src/constants', from: ['./src/utils', './src/components', './src/screens'] },
  { target: './src/utils', from: ['./src/components', './src/screens'] },
  { target: './src/components', from: './src/screens' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './scripts'] },
  {
    target: ['./src/screens', './src/components', './src/utils/!(device)/**', './App.js'],
    from: './src/utils/device',
    message: 'Use useServices(). Only the entry points import device adapters.',
  },
  ...FEATURES.map((feature) => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [`./${feature}`],
    message: 'Move code that two features share to src/components or src/utils.',
  })),
];

export default defineConfig([
  globalIgnores(['dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: ['src/components/AppText.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use AppText and Dialog.',
        },
        {
          name: '@expo/vector-icons',
          message: 'The package index bundles every icon font. Use Icon.',
        },
      ],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `src/utils/${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'This directory holds pure functions.' }] },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', 'test/**', '**/*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
