import { vi } from "vitest"
import { createApi } from "@/services/api/client"
import { openQueue, type Queue } from "@/services/queue/queue"
import { asResponse, type Backend, type Reply, routeOf } from "./backend"
import { manualClock, quiet } from "./manual-clock"
import { type Around, memoryDisk } from "./memory-disk"
import { modelBackend } from "./model-backend"
import { sampleActions } from "./sample-actions"
import { plainSurroundings } from "./surroundings"

type Fault = Reply | "offline" | "hang" | "lost reply" | undefined

/** The real queue and client, on a phone whose network, disk and clock a test controls. */
export async function testPhone(backend: Backend = modelBackend()) {
  const clock = manualClock(Date.now())
  const disk = memoryDisk()
  const sample = sampleActions(backend)
  let launches = 0

  const phone = {
    clock,
    disk,
    worker: await backend.addWorker(),
    queue: undefined as unknown as Queue,
    /** What goes wrong with a request, if anything. */
    network: (_route: string): Fault => undefined,
    diskFails: (_operation: string, _name: string) => false,
    requests: [] as { route: string; at: number; init: RequestInit }[],
    onRefused: vi.fn(async (..._given: unknown[]) => {}),
    onSignedOut: vi.fn(),
    routes: () => phone.requests.map(({ route }) => route),
    actions: () => phone.queue.state.getState().actions,
    sample: (kind: Parameters<typeof sample>[1], options = {}) =>
      sample(phone.worker, kind, options),

    /** Saves an action, and lets the queue get as far as it can without time passing. */
    async add(kind: Parameters<typeof sample>[1], options = {}) {
      const made = await phone.sample(kind, options)
      await phone.queue.add(made.action)
      await phone.settle()
      return made
    },

    async settle() {
      await quiet()
      while (arriving.size > 0) await Promise.all(arriving).then(quiet)
    },

    /** Kills the app, if it is running, and opens it without sending anything yet. */
    async relaunch() {
      const launch = ++launches
      const whileAlive = <T>(task: () => Promise<T>) =>
        launch === launches ? task() : new Promise<T>(() => {})
      const around: Around = (operation, name, perform) =>
        whileAlive(async () => {
          if (phone.diskFails(operation, name)) throw new Error("The disk failed")
          return perform()
        })
      clock.dropTimers()
      phone.queue = await openQueue({
        ...disk.storage(around),
        ...plainSurroundings(),
        workerId: phone.worker.id,
        clock,
        api: createApi({
          origin: backend.origin,
          token: phone.worker.token,
          clock,
          fetch: (url, init) => whileAlive(() => send(url, init)),
          onSignedOut: phone.onSignedOut,
        }),
        onRecord: async () => {},
        saveRecords: async () => {},
        onRefused: phone.onRefused,
      })
    },
  }

  const arriving = new Set<Promise<Reply>>()

  async function send(url: string, init: RequestInit): Promise<Response> {
    init.signal?.throwIfAborted()
    phone.requests.push({ route: routeOf(url), at: clock.now(), init })
    const fault = phone.network(routeOf(url))
    if (typeof fault === "object") return asResponse(fault)
    if (fault === "hang") await new Promise((end) => init.signal?.addEventListener("abort", end))
    if (fault === "hang" || fault === "offline") throw new TypeError("Network request failed")

    const arrival = backend.handle(url, init)
    arriving.add(arrival)
    const reply = await arrival.finally(() => arriving.delete(arrival))
    if (fault === "lost reply") throw new TypeError("Network request failed")
    return asResponse(reply)
  }

  await phone.relaunch()
  return phone
}

export const offline = () => "offline" as const
export const online = () => undefined

/** The facts of these samples, in the order that `heldFor` gives them. */
export const factsOf = (...samples: { facts: string[] }[]) =>
  [...new Set(samples.flatMap(({ facts }) => facts))].sort()

export const heldFor = async (worker: { facts(): Promise<string[]> }) =>
  (await worker.facts()).toSorted()
