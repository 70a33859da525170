import { APP_SCHEME, gateLink, readGateCode } from "@cwc/domain"
import { element } from "../../http/browser/dom"

function takeCodeFromAddress(): void {
  const code = readGateCode(location.href, location.origin)
  element("rejection").hidden = code !== null || location.hash === ""
  history.replaceState(null, "", location.pathname)

  const open = element<HTMLAnchorElement>("open-app")
  open.href = code ? gateLink(`${APP_SCHEME}://`, code) : `${APP_SCHEME}://`
}

takeCodeFromAddress()
addEventListener("hashchange", takeCodeFromAddress)
// The address is empty by then, so a tab left open is no shortcut to the declaration.
document.addEventListener("visibilitychange", () => document.hidden && takeCodeFromAddress())
