import { createStore } from "zustand/vanilla"
import type * as Phone from "./installing"

interface InstallPrompt extends Event {
  prompt(): Promise<unknown>
}

declare global {
  interface WindowEventMap {
    beforeinstallprompt: InstallPrompt
  }
}

interface Installing {
  /** An iPhone's Home Screen app shares no storage with its browser, so a sign-in doesn't carry over. */
  shouldInstallFirst: boolean
  /** Set where the browser has offered to install the app. */
  install: (() => void) | null
}

const STAYS_IN_BROWSER_KEY = "stays-in-browser"

const isIPhoneTab =
  /iPhone|iPad/.test(navigator.userAgent) && !matchMedia("(display-mode: standalone)").matches

export const installing = createStore<Installing>(() => ({
  shouldInstallFirst: isIPhoneTab && !sessionStorage.getItem(STAYS_IN_BROWSER_KEY),
  install: null,
}))

window.addEventListener("beforeinstallprompt", (offer) => {
  // The browser's own banner would cover the button under the thumb.
  offer.preventDefault()
  installing.setState({
    install() {
      installing.setState({ install: null })
      void offer.prompt()
    },
  })
})

export function stayInBrowser(): void {
  installing.setState({ shouldInstallFirst: false })
  sessionStorage.setItem(STAYS_IN_BROWSER_KEY, "yes")
}

export const whenReadyToSignIn: typeof Phone.whenReadyToSignIn = () =>
  new Promise((resolve) => {
    if (!installing.getState().shouldInstallFirst) return resolve()
    installing.subscribe(({ shouldInstallFirst }) => shouldInstallFirst || resolve())
  })
