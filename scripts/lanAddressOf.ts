type Interfaces = Record<string, {address: string; family: string; internal: boolean}[] | undefined>;

const VIRTUAL_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|tap|wg|tailscale)|virtual|vmware/i;

/** The address that a phone on the same Wi-Fi most likely reaches: that of a real adapter before a container's or a VPN's. */
export function lanAddressOf(interfaces: Interfaces): string | undefined {
  const candidates = Object.entries(interfaces).flatMap(([name, addresses = []]) => addresses
    .filter(({address, family, internal}) => family === 'IPv4' && !internal && !address.startsWith('169.254.'))
    .map(({address}) => ({address, isVirtual: VIRTUAL_NAME.test(name)})));
  return (candidates.find(({isVirtual}) => !isVirtual) ?? candidates[0])?.address;
}
