import ipaddr from "ipaddr.js"

// Some proxies add the caller's port, as in 192.0.2.1:50123 and [2001:db8::1]:50123.
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/

/** What a caller is counted as. One IPv6 customer holds a whole /64, so that counts as one. */
export function networkOf(ip: string): string {
  const bare = ip.replace(WITH_PORT, "$1$2")
  if (!ipaddr.isValid(bare)) return ip
  const address = ipaddr.process(bare)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString()
}
