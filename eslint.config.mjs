import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/, top first. A layer imports only from the layers below it. */
const LAYERS = ['app', 'features', 'shared', 'queries', 'sync', 'storage', 'api', 'platform', 'domain'];

const SOURCE_RESTRICTIONS = [
  { group: ['../*'], message: 'Import from another directory through @/, so that layer boundaries are checked.' },
  { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import each icon: the barrel adds 4 MB.' },
  { group: ['@/platform/native/*'], message: 'Only index.js imports native adapters.' },
];

const LAYER_RESTRICTIONS = {
  features: [
    { regex: '^@/features/[^/]+/', message: "Import another feature's index, not its internals." },
    { group: ['@shopify/flash-list'], message: 'Use VirtualList, which guards against shrinking data.' },
  ],
  domain: [
    { group: ['react', 'react-native*', '@tanstack/*', 'drizzle-orm*'], message: 'domain has no React or I/O.' },
  ],
};

function createLayerConfig(layer, layerIndex) {
  const upperLayerRestrictions = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    group: [`@/${upperLayer}/*`],
    message: `${layer} must not import from ${upperLayer}.`,
  }));
  const patterns = [...SOURCE_RESTRICTIONS, ...upperLayerRestrictions, ...(LAYER_RESTRICTIONS[layer] ?? [])];
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['android', 'ios', 'server', 'build', 'playwright-report', 'test-results', 'src/api/schema.d.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Hermes has only part of Intl; use @/shared/format.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native renders a string only inside Text; the browser preview accepts it anywhere.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'iOS ignores live regions; use LiveText or useAnnouncement.',
        },
      ],
    },
  },
  {
    files: ['test/**', 'e2e/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use dev/clock.ts, so that the test passes on any day.' },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
]);
