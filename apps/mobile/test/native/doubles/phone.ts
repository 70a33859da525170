/**
 * The phone that the app runs on in these tests. It is new for each test.
 *
 *   process.env.EXPO_PUBLIC_SERVER_URL = server.url      // before the app starts
 *   phone.position = { lat: 51.5, lng: -0.1, accuracyM: 10 }
 *   phone.answers.backgroundLocation = "deny"
 *   phone.browser = async (url) => redirectAfterEnteringCode(url)
 *   await phone.launch()                                  // runs index.ts; then use `screen`
 *   await phone.showQr(site.qrToken)
 *   await phone.drawSignature()
 *   await phone.kill()
 *   await phone.leaveGeofence()                           // starts the app with no screen
 *
 * Facts are plain fields, listed in state.ts: read and set them. Events are the methods below.
 * Each kill resets the module registry, so `require` app modules in the test, never at its top.
 * `fetch` and `FormData` are the phone's; for the test's own calls to the server use `host`.
 * A kill also cancels the test's own pending timers.
 */
import { jest } from "@jest/globals"
import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native"
import { type ComponentType, createElement } from "react"
import { skipTime } from "./clock"
import { emit, killProcess, newPhone, newProcess, setAppState, state } from "./state"

export { host } from "./host"

type Stroke = { x: number; y: number }[]

const SIGNATURE: Stroke[] = [0, 130].map((left) =>
  Array.from({ length: 40 }, (_, step) => ({
    x: 30 + left + step * 3 + 12 * Math.cos(step / 1.5),
    y: 80 + 35 * Math.sin(step / 1.5),
  })),
)

const appEntry = (): unknown => require("@/index")
let rootComponent: (() => ComponentType) | undefined

function startProcess() {
  if (!state.process.alive) replaceProcess()
  if (state.process.started) return
  state.process.started = true
  jest
    .spyOn(require("react-native").AppRegistry, "registerComponent")
    .mockImplementation((_name, provider) => (rootComponent = provider as () => ComponentType))
  phone.entry()
}

function replaceProcess() {
  state.process = newProcess()
  state.launchUrl = null
  rootComponent = undefined
  jest.resetModules()
}

async function tell(event: string, ...details: unknown[]) {
  await act(async () => {
    if (!emit(event, ...details)) throw new Error(`Nothing on the screen takes a "${event}".`)
  })
}

async function runTask(name: string, data: unknown) {
  if (!state.process.started) state.appState = "background"
  startProcess()
  const task = state.process.tasks.get(name)
  if (!task) throw new Error(`The entry file does not define the task "${name}".`)
  let result: unknown
  await act(async () => {
    result = await task({ data, error: null })
  })
  return result
}

const events = {
  /** What runs when the process starts. A test of one adapter gives its own. */
  entry: appEntry,

  /** Opens the app from its icon, or from a link. */
  async launch(url: string | null = null) {
    await cleanup()
    if (!state.process.alive) replaceProcess()
    state.launchUrl = url
    state.splashVisible = true
    setAppState("active")
    startProcess()
    if (rootComponent) await render(createElement(rootComponent()))
  },

  async kill() {
    killProcess()
    await cleanup()
    replaceProcess()
  },

  /** The system drops geofences at a reboot. */
  async reboot() {
    await phone.kill()
    state.fence = null
  },

  /** Everything goes but the iOS keychain. */
  async reinstall() {
    const { keychain } = state
    await phone.reset()
    if (require("react-native").Platform.OS === "ios") state.keychain = keychain
  },

  async reset() {
    await phone.kill()
    Object.assign(phone, newPhone(), { entry: appEntry })
  },

  background: () => act(async () => setAppState("background")),
  foreground: () => act(async () => setAppState("active")),

  async lock() {
    state.locked = true
    await phone.background()
  },

  async unlock() {
    state.locked = false
    await phone.foreground()
  },

  /** Also cuts requests in flight. Set `airplaneMode` itself for a loss that raises no event. */
  async setAirplaneMode(on: boolean) {
    state.airplaneMode = on
    if (on) for (const request of state.process.requests) request.abort()
    await act(async () => void emit("network", { isConnected: !on, isInternetReachable: !on }))
  },

  /** Moves the phone's clock on, and fires once each timer that falls due. The server's stays. */
  passTime: (ms: number) => act(async () => skipTime(ms)),

  purgeCache() {
    for (const path of state.files.keys()) if (path.startsWith("Caches/")) state.files.delete(path)
  },

  /** As an iOS update does: every file is kept and every old uri is dead. */
  moveAppFolder() {
    state.appFolder = state.appFolder.replace(/\/$/, "-moved/")
  },

  /** Reaches a running app as an event, and starts one that isn't running. */
  async openLink(url: string) {
    if (!state.process.started || !state.process.alive) return phone.launch(url)
    await phone.foreground()
    await act(async () => void emit("link", { url }))
  },

  /**
   * Runs the exit task to its end, and says whether the system reported an exit at all. It doesn't
   * without a fence, permission and precise location, or twice for one registration.
   */
  async leaveGeofence() {
    const { fence, permissions } = state
    const allowed =
      permissions.location === "granted" && permissions.backgroundLocation === "granted"
    const watching = allowed && state.locationServicesOn && state.preciseLocation
    if (!fence || fence.spent || fence.notifyOnExit === false || !watching) return false
    fence.spent = true
    await runTask(fence.task, { eventType: 2, region: fence })
    return true
  },

  /** Runs the scheduled background task to its end, and gives its result: 1 success, 2 failure. */
  async wakeInBackground() {
    if (!state.wakeTask) throw new Error("No background wake is scheduled.")
    return runTask(state.wakeTask, null)
  },

  /** Holds the code up until a camera has seen it. */
  async showQr(text: string) {
    state.qrInView = text
    await act(async () => void emit("qr"))
  },

  breakCamera: () => tell("camera-failure"),

  async drawSignature(strokes: Stroke[] = SIGNATURE) {
    for (const stroke of strokes) await tell("stroke", stroke)
  },

  discardWebView: () => tell("web-view-discarded"),

  /** Drags to a page, by default as far as the file goes. See `shortLastPages`. */
  async scrollPdf(page = Infinity) {
    await fireEvent(screen.getByTestId("pdf"), "touchStart")
    await tell("pdf-scroll", page)
  },

  /** Chooses a YYYY-MM-DD day in the open date picker, and confirms it. */
  async pickDate(day: string) {
    await tell("date", day)
    const confirm = screen.queryByRole("button", { name: "Use this date" })
    if (!confirm) return
    await screen.findByRole("button", { name: "Use this date", disabled: false })
    await fireEvent.press(confirm)
  },
}

// A second copy of this module, loaded after a kill, must not bring a second Testing Library.
export const phone = ("launch" in state ? state : Object.assign(state, events)) as typeof state &
  typeof events
