import { SIGNED_IN_PATH } from "@cwc/domain"
import type * as Phone from "./auth-window"
import { SERVER_URL } from "./server-address"

export const REDIRECT_URI: typeof Phone.REDIRECT_URI = `${SERVER_URL}/${SIGNED_IN_PATH}`

/** Leaves the page, so the redirect arrives as a launch URL. Only the Back button settles this. */
export const openAuthWindow: typeof Phone.openAuthWindow = (url) =>
  new Promise((resolve) => {
    window.addEventListener("pageshow", () => resolve(null), { once: true })
    window.location.assign(url)
  })
