import { defineConfig } from 'vitest/config'

const exclude = ['**/node_modules/**', 'server/**']
const dateTests = ['lib/dates.test.ts', 'lib/periods.test.ts', '**/*.timezone.test.ts']

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  plugins: [
    {
      name: 'sql-as-string',
      transform: (source, id) =>
        id.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : null,
    },
  ],
  test: {
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'Asia/Seoul', include: ['**/*.test.ts'], exclude, env: { TZ: 'Asia/Seoul' } },
      },
      {
        extends: true,
        test: {
          name: 'America/Los_Angeles',
          include: dateTests,
          exclude,
          env: { TZ: 'America/Los_Angeles' },
        },
      },
    ],
  },
})
