import ipaddr from 'ipaddr.js';

/** A provider gives one customer up to a /56 of IPv6, and they may use any address in it. */
const customerPrefixBytes = 56 / 8;

/** What counts as one client: an IPv4 address however it is written, or an IPv6 network. */
export function clientNetwork(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, customerPrefixBytes).join('.');
}
