const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const tooling = {
  regex: '(^@|\\.\\.?)/(dev|test|e2e|bench)/',
  message: 'Product code must not import development or test code.',
}
const features = {
  regex: '(^@|\\.\\.)/features/',
  message: 'lib/, db/, components/ and platform/ must not import a feature.',
}
const wholeDateFns = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns functions by path: Metro bundles everything that an index exports.',
}
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] })

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'platform/api-types.d.ts']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  // The type check and the bundler report unresolved imports.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['*.tsx', 'app/**', 'features/**'],
    ignores: ['**/*.test.*'],
    rules: restrictImports(tooling, wholeDateFns),
  },
  {
    files: ['lib/**', 'db/**', 'components/**', 'platform/**'],
    ignores: ['**/*.test.*'],
    rules: restrictImports(tooling, features, wholeDateFns),
  },
])
