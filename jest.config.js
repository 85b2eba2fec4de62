const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  '@hyunbinseo',
]

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '/dist/.*/package.json'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/empty-module.ts', '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
})

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run fills the transform cache.
  testTimeout: 400_000,
  workerIdleMemoryLimit: '2GB',
}
