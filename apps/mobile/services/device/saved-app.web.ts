import { SERVICE_WORKER_PATH } from "@cwc/domain"
import { createStore } from "zustand/vanilla"

interface SavedApp {
  /** Whether the browser holds the whole app, so that it starts with no signal. */
  isSaved: boolean
  /** A newer version, downloaded whole. It takes over by itself once every tab has closed. */
  update: ServiceWorker | null
}

// Absent in some private windows and in-app browsers.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker

export const savedApp = createStore<SavedApp>(() => ({
  isSaved: Boolean(workers?.controller),
  update: null,
}))

function follow(registration: ServiceWorkerRegistration): void {
  const { installing, waiting, active } = registration
  savedApp.setState({ isSaved: active !== null, update: active && waiting })
  const again = (): void => follow(registration)
  // Assigned, not added, so that following twice listens once.
  registration.onupdatefound = again
  for (const worker of [installing, waiting]) if (worker) worker.onstatechange = again
}

async function saveLatest(): Promise<void> {
  const registration = await workers?.register(SERVICE_WORKER_PATH, { scope: "/" })
  if (!registration) return
  follow(registration)
  await registration.update()
}

/** Never reloads the page. A download cut short is finished when the signal or the worker returns. */
export function keepAppSaved(): () => void {
  const attempt = (): void => void (document.hidden || saveLatest().catch(() => {}))
  const listening = new AbortController()
  window.addEventListener("online", attempt, { signal: listening.signal })
  document.addEventListener("visibilitychange", attempt, { signal: listening.signal })
  attempt()
  return () => listening.abort()
}

/** Reloads this tab only. Other tabs keep their forms, and the version that they have loaded. */
export function applyUpdate(update: ServiceWorker): void {
  update.addEventListener("statechange", () => update.state === "activated" && location.reload())
  update.postMessage({ type: "SKIP_WAITING" })
}
