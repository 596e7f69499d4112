import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the IPv6 /64 prefix, because one IPv6 subscriber can use every address in it. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;

  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
