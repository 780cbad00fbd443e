import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';

/** One subscriber receives a whole /64. */
const IPV6_NETWORK_BYTE_COUNT = 8;
const ADDRESS_WITH_PORT_PATTERN = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/;

/** Some proxies append the port to an address in X-Forwarded-For. */
function parseAddress(text: string): ipaddr.IPv4 | ipaddr.IPv6 | undefined {
  const address = text.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
}

/** Creates Fastify's `trustProxy` predicate from addresses and CIDR ranges. */
export function createProxyPredicate(trustedProxies: string[]): (address?: string) => boolean {
  const ranges = trustedProxies.map(proxy =>
    ipaddr.parseCIDR(proxy.includes('/') ? proxy : `${proxy}/${proxy.includes(':') ? 128 : 32}`),
  );
  return (text = '') => {
    const address = parseAddress(text);
    return ranges.some(range => range[0].kind() === address?.kind() && address.match(range));
  };
}

/** The rate-limit key of a client: its IPv4 address or its IPv6 /64. A closed socket has no `ip`. */
export function getClientNetwork({ip = ''}: Partial<Pick<FastifyRequest, 'ip'>>): string {
  return parseAddress(ip)?.toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT).join('.') ?? 'unknown';
}
