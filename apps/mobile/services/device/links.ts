import { addEventListener, getInitialURL } from "expo-linking"

// Not a flag: Android can open a new screen, from a new link, in an app that is still running.
let deliveredLaunchUrl: string | null = null

/** Delivers the link that launched the app, once, and every link opened while it runs. */
export function onLink(listener: (url: string) => void): () => void {
  let listening = true
  void getInitialURL().then((url) => {
    if (!listening || !url || url === deliveredLaunchUrl) return
    deliveredLaunchUrl = url
    listener(url)
  })
  const subscription = addEventListener("url", ({ url }) => listener(url))
  return () => {
    listening = false
    subscription.remove()
  }
}
