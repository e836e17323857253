import type { Request } from 'express';
import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

/** The 16-bit groups of `address`, with the zeros that `::` stands for. */
function expandIpv6Groups(address: string): number[] {
  const [leading = [], trailing = []] = address
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - leading.length - trailing.length).fill('0');
  return [...leading, ...zeros, ...trailing].map((group) => parseInt(group, 16));
}

/** The address by which requests are limited. An IPv6 client can use any address of its /64. */
export function getClientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
  const isMappedIpv4 = ip.includes('.');
  if (!isIPv6(ip) || isMappedIpv4) return ip;
  const networkGroups = expandIpv6Groups(ip).slice(0, NETWORK_GROUP_COUNT);
  return `${networkGroups.map((group) => group.toString(16)).join(':')}::/64`;
}
