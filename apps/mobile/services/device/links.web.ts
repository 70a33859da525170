import type * as Phone from "./links"

/** In a browser every link is a launch. Tidying it away keeps codes out of history and reloads. */
export const onLink: typeof Phone.onLink = (listener) => {
  let listening = true
  queueMicrotask(() => {
    const { href, origin } = window.location
    if (!listening || href === `${origin}/`) return
    window.history.replaceState(null, "", "/")
    listener(href)
  })
  return () => {
    listening = false
  }
}
