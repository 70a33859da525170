import { isIPv6 } from "node:net"

const IPV6_GROUPS = 8
const IPV6_PREFIX_GROUPS = 4

/** What a caller is counted as. One IPv6 customer holds a whole /64, so that counts as one. */
export function networkOf(ip: string): string {
  const ipv4 = /(?:^|:)(\d+\.\d+\.\d+\.\d+)(?::\d+)?$/.exec(ip)?.[1]
  if (ipv4 || !isIPv6(ip)) return ipv4 ?? ip
  const [head = [], tail = []] = ip.split("::").map((part) => part.split(":").filter(Boolean))
  const gap = Array<string>(IPV6_GROUPS - head.length - tail.length).fill("0")
  return [...head, ...gap, ...tail]
    .slice(0, IPV6_PREFIX_GROUPS)
    .map((group) => parseInt(group, 16))
    .join(":")
}
