import { createStore } from "zustand/vanilla"
import type * as Phone from "./other-tabs"

export const joinTabs: typeof Phone.joinTabs = (workerId) => {
  const senderLock = `queue/${workerId}/sender`
  const savingLock = `queue/${workerId}/saving`
  const channel = new BroadcastChannel(`queue/${workerId}`)
  const isSender = createStore(() => false)
  const left = new AbortController()
  let claim = new AbortController()

  /** Holds the lock until another tab takes it, and then waits for that tab to close. */
  function askToSend(steal: boolean): void {
    claim.abort()
    claim = new AbortController()
    const { signal } = claim
    const hold = async (): Promise<void> => {
      if (signal.aborted) return
      isSender.setState(true)
      await new Promise((release) => signal.addEventListener("abort", release))
    }
    navigator.locks
      .request(senderLock, steal ? { steal } : { signal }, hold)
      .catch((error: Error) => {
        if (signal.aborted) return
        isSender.setState(false)
        if (error.name === "AbortError") askToSend(false)
      })
  }

  // A phone's browser suspends hidden tabs, so the tab in use always takes over.
  function takeOver(): void {
    if (!document.hidden && !isSender.getState()) askToSend(true)
  }
  window.addEventListener("focus", takeOver, { signal: left.signal })
  document.addEventListener("visibilitychange", takeOver, { signal: left.signal })
  askToSend(!document.hidden)

  return {
    isSender,
    announce(news) {
      if (!left.signal.aborted) channel.postMessage(news)
    },
    onNews: (listener) => channel.addEventListener("message", ({ data }) => listener(data)),
    async whileSaving(save) {
      takeOver()
      await navigator.locks.request(savingLock, { mode: "shared" }, save)
    },
    async unlessSaving(work) {
      await navigator.locks.request(savingLock, { ifAvailable: true }, (lock) => lock && work())
    },
    leave() {
      left.abort()
      claim.abort()
      channel.close()
    },
  }
}

export const onSecretChangedInAnotherTab: typeof Phone.onSecretChangedInAnotherTab = (listener) => {
  function onStorage({ key }: StorageEvent): void {
    if (key?.startsWith("secret.")) listener()
  }
  window.addEventListener("storage", onStorage)
  return () => window.removeEventListener("storage", onStorage)
}
