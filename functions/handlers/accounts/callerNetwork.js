import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address) {
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/** Returns the caller's IPv4 address, or its IPv6 /64 prefix, within which a host can pick any address. */
export function getCallerNetwork(headers) {
  // Google's front end appends the peer's address. The caller controls every earlier entry.
  const lastEntry = (headers['x-forwarded-for'] ?? '').split(',').at(-1);
  const address = lastEntry.trim().replace(/^::ffff:/, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
