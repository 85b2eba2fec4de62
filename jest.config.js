const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@hyunbinseo',
  'iconv-lite',
]

const SOURCE_PATTERN = '\\.[jt]sx?$'

/** The preset's transform, with what Metro adds: the React Compiler and `import()`. */
function createTransform(platform) {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_PATTERN
  ]
  const caller = { ...options.caller, supportsReactCompiler: true }
  const plugins = ['@babel/plugin-transform-dynamic-import']
  return { [SOURCE_PATTERN]: [babelJest, { ...options, caller, plugins }] }
}

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '/dist/.*/package.json'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-module.ts', '^@/(.*)$': '<rootDir>/$1' },
  transform: createTransform(platform),
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
})

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run fills the transform cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
}
