import { createHash, randomFillSync, randomUUID } from "node:crypto"
import type { NetworkState } from "expo-network"
import { Platform } from "react-native"
import { emit, listen, native, type PhoneState, state } from "./state"

export const appState = {
  get currentState() {
    return state.appState
  },
  addEventListener: (type: string, listener: (next: PhoneState["appState"]) => void) =>
    listen(type === "change" ? "app-state" : `app-${type}`, listener),
}

export const network = {
  addNetworkStateListener: (listener: (event: NetworkState) => void) => listen("network", listener),
}

export const localization = {
  getLocales: () => state.languages.map((languageTag) => ({ languageTag })),
}

export const linking = {
  getLinkingURL: () => state.launchUrl,
  clearInitialURL: () => void (state.launchUrl = null),
  addEventListener: (_type: "url", listener: (event: { url: string }) => void) =>
    listen("link", listener),
  openSettings: native(() => void state.settingsOpened++),
}

export const webBrowser = {
  openAuthSessionAsync: native(
    async (
      url: string,
      redirectUri?: string | null,
      options: { preferEphemeralSession?: boolean } = {},
    ) => {
      state.browserVisits.push({ url, ephemeral: options.preferEphemeralSession === true })
      const redirect = await state.browser(url)
      const isAndroid = Platform.OS === "android"
      if (!redirectUri || !redirect?.startsWith(redirectUri))
        return { type: isAndroid ? "dismiss" : "cancel" } as const
      // On Android the redirect is an ordinary link, so the app hears it twice.
      if (isAndroid) emit("link", { url: redirect })
      return { type: "success", url: redirect } as const
    },
  ),
}

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: "SHA-256" } as const,
  CryptoEncoding: { HEX: "hex", BASE64: "base64" } as const,
  randomUUID,
  getRandomValues: <Filled extends NodeJS.TypedArray>(array: Filled) => randomFillSync(array),
  digest: native(
    (algorithm: string, data: BufferSource) =>
      Uint8Array.from(
        createHash(algorithm)
          .update(data as Uint8Array)
          .digest(),
      ).buffer,
  ),
  digestStringAsync: native(
    (algorithm: string, text: string, options?: { encoding: "hex" | "base64" }) =>
      createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? "hex"),
  ),
}

const vibrate = native((kind: string = "selection") => {
  if (state.hapticsBroken) throw new Error("No vibrator")
  state.haptics.push(kind)
})

export const haptics = {
  NotificationFeedbackType: { Success: "success", Error: "error" } as const,
  selectionAsync: vibrate,
  notificationAsync: vibrate,
}

function hide() {
  state.splashVisible = false
}

export const splashScreen = {
  preventAutoHideAsync: native(() => true),
  setOptions() {},
  hide,
  hideAsync: native(hide),
}
