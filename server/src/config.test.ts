import { describe, expect, it } from 'vitest'

import { parseConfig } from './config.ts'

const DATABASE_URL = 'postgres://user:password@127.0.0.1/analytics'

describe('parseConfig', () => {
  it('listens on loopback by default', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', PORT: 4310 })
  })

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(4310)
  })

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/analytics'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['LOG_LEVEL', 'verbose'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUSTED_PROXY_COUNT', '-1'],
    ['CORS_ORIGIN', 'anywhere'],
  ])('rejects %s=%s and names the variable', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name)
  })

  it('keeps an invalid DATABASE_URL out of the error', () => {
    expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1' })).toThrow(
      new Error('Invalid configuration. DATABASE_URL: must be a postgres:// URL'),
    )
  })
})
