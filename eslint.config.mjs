import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const testFiles = [
  '__tests__/**',
  'test/**',
  'e2e/**',
  'jest.setup.js',
  'playwright.config.ts',
];

/** Rejects relative imports from `directories`, and from unshipped code, in `files`. */
function forbidImports(files, directories) {
  const forbidden = [...directories, 'dev', 'test'];
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB.',
            },
          ],
          patterns: [
            {
              regex: `^(\\.\\.?/)+(src/)?(${forbidden.join('|')})/`,
              message: `This layer must not import from ${forbidden.join(', ')}.`,
            },
          ],
        },
      ],
    },
  };
}

const platformDirectories = ['native', 'desktop', 'webview'];
const uiDirectories = ['screens', 'components', 'navigation'];

const missingInHermes = 'Hermes does not implement it.';

export default defineConfig(
  globalIgnores(['**/build/', 'android/', 'ios/', 'vendor/', 'coverage/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: testFiles,
    extends: [
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      // Redux and React Native declare functions that never use `this` as methods.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}', ...testFiles],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  // Imports run one way. A later entry replaces an earlier one for its files.
  forbidImports(['index.js'], ['desktop', 'webview']),
  forbidImports(['desktop/**'], ['native', 'webview']),
  forbidImports(['src/**'], [...platformDirectories, ...uiDirectories]),
  forbidImports(['src/components/**'], [...platformDirectories, 'screens']),
  forbidImports(
    ['App.tsx', 'src/navigation/**', 'src/screens/**'],
    platformDirectories,
  ),
  forbidImports(
    ['src/{bridge,services,text,theme,utils}/**', 'webview/**'],
    [...platformDirectories, ...uiDirectories, 'store', 'document', 'library'],
  ),

  // Node implements these, so no test would fail on them.
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'structuredClone',
          'URL',
          'Buffer',
          'crypto',
          'document',
          'window',
        ].map(name => ({
          name,
          message: 'It is missing or incomplete in React Native.',
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map(property => ({
          object: 'Intl',
          property,
          message: missingInHermes,
        })),
        { property: 'toSorted', message: missingInHermes },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: missingInHermes },
      ],
    },
  },
  prettier,
);
