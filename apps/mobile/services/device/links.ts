import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking"

/** Delivers the link that opened the app, once, and every link opened while it runs. */
export function onLink(listener: (url: string) => void): () => void {
  function deliver(url: string | null): void {
    clearInitialURL()
    if (url) listener(url)
  }
  const subscription = addEventListener("url", ({ url }) => deliver(url))
  // Not getInitialURL: on iOS that is fixed when JavaScript starts, before the link is known.
  deliver(getLinkingURL())
  return () => subscription.remove()
}
