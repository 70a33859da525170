/** Starts every gate code, so that the app can turn away other QR codes without a request. */
export const GATE_CODE_PREFIX = "cwc-gate-"
export const GATE_CODE_MAX_LENGTH = 128
export const GATE_PATH = "/gate"

const GATE_CODE = new RegExp(`^${GATE_CODE_PREFIX}[\\w-]+$`)

/** What a poster's QR holds. The code is in the fragment, which no browser sends to a server. */
export function gateLink(publicUrl: string, qrToken: string): string {
  return `${publicUrl.replace(/\/$/, "")}${GATE_PATH}#${qrToken}`
}

/** The code in this server's gate link, or a bare code. Null for anything else. */
export function readGateCode(scanned: string, publicUrl: string): string | null {
  const text = scanned.trim()
  const linkStart = gateLink(publicUrl, "").toLowerCase()
  const code = text.toLowerCase().startsWith(linkStart) ? text.slice(linkStart.length) : text
  return code.length <= GATE_CODE_MAX_LENGTH && GATE_CODE.test(code) ? code : null
}
