export type Grant = "granted" | "undetermined" | "denied" | "blocked"
export type PermissionName = "camera" | "location" | "backgroundLocation"
export type Answer = "allow" | "deny" | "allow-once" | "approximate"

export interface Position {
  lat: number
  lng: number
  /** Null is "unknown", reported in each platform's own way. */
  accuracyM: number | null
  ageMs?: number
  mocked?: boolean
}

export interface ChosenFile {
  name: string
  bytes: Uint8Array
}

export interface Fence {
  latitude: number
  longitude: number
  radius: number
  notifyOnEnter?: boolean
  notifyOnExit?: boolean
}

export interface SentRequest {
  method: string
  url: string
  path: string
  headers: Headers
  /** Aborted if the app gave the request up. */
  signal?: AbortSignal | null
}

/** What lies between the phone and the server. `deliver` passes the request on. */
export type Wire = (request: SentRequest, deliver: () => Promise<Response>) => Promise<Response>

export const clearWire: Wire = (_request, deliver) => deliver()

interface Timer {
  dueAt: number
  fire(): void
}

type Listener = (...event: any[]) => void

/** What is lost when the app is killed. */
export function newProcess() {
  return {
    alive: true,
    started: false,
    listeners: new Map<string, Set<Listener>>(),
    tasks: new Map<string, (body: any) => Promise<unknown>>(),
    timers: new Map<any, Timer>(),
    requests: new Set<AbortController>(),
    /** The background tasks that the app holds. With none, iOS may suspend it once off the screen. */
    backgroundTime: new Set<string>(),
    askedForBackgroundLocation: false,
  }
}

export function newPhone() {
  return {
    process: newProcess(),
    appState: "active" as "active" | "background",
    launchUrl: null as string | null,
    splashVisible: true,
    languages: ["en-GB"],

    permissions: {
      camera: "undetermined",
      location: "undetermined",
      backgroundLocation: "undetermined",
    } as Record<PermissionName, Grant>,
    /** What the worker taps when the system asks. */
    answers: { camera: "allow", location: "allow", backgroundLocation: "allow" } as Record<
      PermissionName,
      Answer
    >,
    /** Every system dialog shown, in order. */
    prompts: [] as string[],
    settingsOpened: 0,

    preciseLocation: true,
    allowedOnce: false,
    locationServicesOn: true,
    position: "unavailable" as Position | "unavailable" | "hangs",
    /** The system answers a read only once this has settled. */
    fixDelay: null as Promise<void> | null,
    locationReads: 0,
    fence: null as (Fence & { task: string; spent: boolean }) | null,
    wakeTask: null as string | null,

    /** How far the phone's clock is ahead of the server's. It moves `Date` in the test too. */
    clockOffsetMs: 0,
    airplaneMode: false,
    wire: clearWire,
    /** Every request that the app tried to send, in order. */
    sent: [] as SentRequest[],
    locked: false,
    diskFull: false,
    keychainBroken: false,
    keychain: new Map<string, { value: string; readableLocked: boolean }>(),
    storage: new Map<string, string>(),
    appFolder: "file:///app/first/",
    /** Keyed by path within the app's folder: "Documents/…" or "Caches/…". */
    files: new Map<string, Uint8Array>(),
    folders: new Set(["Documents", "Caches"]),

    /** What the next photo, camera or file picker returns; null is "cancelled". */
    nextPick: null as ChosenFile[] | null,
    /** Android kills the app behind the next photo picker, and keeps its result for later. */
    killedWhilePicking: false,
    pendingPick: null as { assets: { uri: string }[] | null } | null,
    torchOn: false,
    qrInView: null as string | null,
    shared: [] as (ChosenFile & { mimeType?: string })[],
    haptics: [] as string[],
    hapticsBroken: false,
    /** What the signature pad's WebView is showing. */
    padStrokes: [] as { points: { x: number; y: number; time: number }[] }[],
    openPdf: null as { uri: string; pageCount: number; page: number } | null,
    /** How many pages at the end of a PDF are too short ever to become the current one. */
    shortLastPages: 0,
    datePicker: null as { value: Date; maximumDate?: Date } | null,
    /** What the worker does on the sign-in page: the URL it redirects to, or null to close it. */
    browser: (async () => null) as (url: string) => Promise<string | null>,
    browserVisits: [] as { url: string; ephemeral: boolean }[],
  }
}

export type PhoneState = ReturnType<typeof newPhone>

/** On `globalThis`, so that it outlives `jest.resetModules()` as a phone outlives its apps. */
export const state: PhoneState = ((globalThis as any).phoneState ??= newPhone())

/** The run of the app that loaded this copy of the module. */
const owner = state.process

export const never = new Promise<never>(() => {})

/** A killed app can't reach the phone: its native calls do nothing and never return. */
export function native<Args extends unknown[], Result>(call: (...args: Args) => Result) {
  return async (...args: Args): Promise<Awaited<Result>> => {
    await Promise.resolve()
    if (!owner.alive) return never
    const result = await call(...args)
    return owner.alive ? result : never
  }
}

export function requireAlive() {
  if (!owner.alive) throw new Error("A killed app tried to change a file.")
}

export function listen(event: string, listener: Listener) {
  const listeners = owner.listeners.get(event) ?? new Set()
  owner.listeners.set(event, listeners.add(listener))
  return { remove: () => void listeners.delete(listener) }
}

/** Says whether anything was listening. */
export function emit(event: string, ...details: unknown[]) {
  const listeners = Array.from(state.process.listeners.get(event) ?? [])
  for (const listener of listeners) listener(...details)
  return listeners.length > 0
}

export function setAppState(next: PhoneState["appState"]) {
  if (state.appState === next) return
  state.appState = next
  emit("app-state", next)
}

/** Stops the app where it stands: no timer fires, and no request or native call comes back. */
export function killProcess() {
  const { process } = state
  process.alive = false
  for (const timer of process.timers.keys()) clearTimeout(timer)
  for (const request of process.requests) request.abort()
  process.listeners.clear()
}
