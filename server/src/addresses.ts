import ipaddr from "ipaddr.js";

const SUBSCRIBER_PREFIX_BITS = 64;

/** Reads an address, bare or in a URL's brackets. An IPv4 address that is mapped into IPv6 comes back as IPv4. */
export function parseAddress(host: string): ipaddr.IPv4 | ipaddr.IPv6 | null {
  const bare = host.replace(/^\[(.*)\]$/, "$1");
  return ipaddr.isValid(bare) ? ipaddr.process(bare) : null;
}

export function isLoopback(host: string): boolean {
  return host === "localhost" || parseAddress(host)?.range() === "loopback";
}

/** One IPv6 subscriber holds a whole /64, so that stands for each address in it. */
export function subscriberOf(ip: string): string {
  const address = parseAddress(ip);
  if (!(address instanceof ipaddr.IPv6)) return String(address ?? ip);
  return ipaddr.IPv6.networkAddressFromCIDR(
    `${new ipaddr.IPv6(address.parts).toString()}/${SUBSCRIBER_PREFIX_BITS}`,
  ).toString();
}
