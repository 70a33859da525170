import { PAGE_PATH, SCRIPT_PATH } from "./paths"

// TypeScript's types for service workers can't be loaded beside those for pages.
interface WorkerEvent {
  request: Request
  waitUntil(work: Promise<unknown>): void
  respondWith(response: Promise<Response>): void
}
declare const self: {
  addEventListener(type: "install" | "fetch", listener: (event: WorkerEvent) => void): void
  skipWaiting(): Promise<void>
}

/** Only the empty page and its script, which are stored together or not at all. Never the list. */
const KEPT = [PAGE_PATH, SCRIPT_PATH]

async function keepFreshCopy(): Promise<void> {
  await (await caches.open("roll-call")).addAll(KEPT)
}

self.addEventListener("install", (event) => {
  event.waitUntil(keepFreshCopy().then(() => self.skipWaiting()))
})

// The kept copy always comes first: on one bar of signal a request can hang for minutes.
self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url)
  if (!KEPT.includes(pathname)) return
  const kept = caches.match(pathname)
  event.respondWith(kept.then((copy) => copy ?? fetch(event.request)))
  if (pathname === SCRIPT_PATH) event.waitUntil(kept.then(keepFreshCopy).catch(() => {}))
})
