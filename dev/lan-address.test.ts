import { describe, expect, it } from 'vitest'

import { findLanAddress } from './lan-address'

const loopback = { address: '127.0.0.1', family: 'IPv4', internal: true } as const
const wifi = { address: '192.168.0.7', family: 'IPv4', internal: false } as const

describe('findLanAddress', () => {
  it('takes the IPv4 address of an interface', () => {
    const linkLocal = { address: 'fe80::1', family: 'IPv6', internal: false } as const

    expect(findLanAddress({ lo: [loopback], en0: [linkLocal, wifi] })).toBe('192.168.0.7')
  })

  it('skips a container bridge', () => {
    const bridge = { ...wifi, address: '172.17.0.1' }

    expect(findLanAddress({ docker0: [bridge], wlan0: [wifi] })).toBe('192.168.0.7')
  })

  it('finds nothing on a machine without a network', () => {
    expect(findLanAddress({ lo: [loopback] })).toBeUndefined()
  })
})
