import { ROLL_CALL_PATH } from "@cwc/domain"

// TypeScript's types for service workers can't be loaded beside those for pages.
interface WorkerEvent {
  request: Request
  waitUntil(work: Promise<unknown>): void
  respondWith(response: Promise<Response>): void
}
interface OpenPage {
  url: string
  navigate(url: string): Promise<unknown>
}
declare const self: {
  addEventListener(type: string, on: (event: WorkerEvent) => void): void
  skipWaiting(): Promise<void>
  clients: { matchAll(): Promise<OpenPage[]> }
}

/** The build fills this in with the page's scripts and styles, whose names hold their hashes. */
declare const PAGE_FILES: string[]

/** Only the empty page and its files, which are stored together or not at all. Never the list. */
const KEPT = [ROLL_CALL_PATH, ...PAGE_FILES]
/** On its own, the name of the cache that holds the page from before ticks were shared. */
const CACHE_PREFIX = "roll-call"
const CACHE = `${CACHE_PREFIX} ${PAGE_FILES.join(" ")}`

async function keepCopy(): Promise<void> {
  const cache = await caches.open(CACHE)
  await cache.addAll(KEPT)
  // During an upgrade the page may come from another server. Failing makes the browser try again.
  const page = await (await cache.match(ROLL_CALL_PATH))?.text()
  if (!PAGE_FILES.every((file) => page?.includes(file)))
    throw new Error("Got another release's page")
}

async function dropOlderCopies(): Promise<void> {
  const older = (await caches.keys()).filter((key) => key.startsWith(CACHE_PREFIX) && key !== CACHE)
  await Promise.all(older.map((key) => caches.delete(key)))
  if (!older.includes(CACHE_PREFIX)) return
  // That page shares no ticks, so it mustn't be left open. The query makes this a real reload.
  for (const page of await self.clients.matchAll()) {
    const { hash } = new URL(page.url)
    if (hash) void page.navigate(`${ROLL_CALL_PATH}?updated${hash}`)
  }
}

self.addEventListener("install", (event) => {
  event.waitUntil(keepCopy().then(() => self.skipWaiting()))
})

self.addEventListener("activate", (event) => event.waitUntil(dropOlderCopies()))
self.addEventListener("message", (event) => event.waitUntil(keepCopy()))

// The kept copy always comes first: on one bar of signal a request can hang for minutes.
self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url)
  if (!KEPT.includes(pathname)) return
  const kept = caches.match(pathname, { cacheName: CACHE, ignoreVary: true })
  event.respondWith(kept.then((copy) => copy ?? fetch(event.request)))
})
