import type { NetworkInterfaceInfo } from 'node:os'

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|u?tun|vboxnet|veth|virbr|vmnet)/i

/** Returns the IPv4 address that a phone on the same network can reach, if there is one. */
export function findLanAddress(interfaces: NodeJS.Dict<InterfaceAddress[]>): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address
}
