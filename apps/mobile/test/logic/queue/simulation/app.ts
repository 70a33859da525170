import { type ApiOptions, createApi } from "@/services/api/client"
import type { Action } from "@/services/queue/action"
import type { Storage } from "@/services/queue/action-store"
import { openQueue, type Queue } from "@/services/queue/queue"
import type { TestWorker } from "../support/backend"
import { plainSurroundings } from "../support/surroundings"
import type { Wire } from "./wire"
import type { Run, World } from "./world"

/** Wraps what the queue is given, to break one of its guarantees on purpose. */
export interface Sabotage {
  storage?(storage: Storage): Storage
  fetch?(fetch: ApiOptions["fetch"]): ApiOptions["fetch"]
}

export interface App extends Run {
  worker: TestWorker
  /** Absent while it opens. */
  queue?: Queue
  /** Refusals handed back for correction, as a claim returns to draft. */
  returned: Action[]
  signingOut: boolean
  signedOut: boolean
  signOut(): void
}

/** Starts the real queue and client as the app does at launch. */
export function launch(world: World, wire: Wire, worker: TestWorker, sabotage: Sabotage): App {
  const { clock, backend } = world
  const app: App = {
    worker,
    alive: true,
    awaiting: [],
    returned: [],
    signingOut: false,
    signedOut: false,
    signOut() {
      if (!app.queue || app.signingOut) return
      app.signingOut = true
      void app.queue.close().then(() => (app.signedOut = true))
    },
  }
  const onDisk = world.diskSteps(app)
  const storage = world.disk.storage(onDisk)
  const fetch = wire.fetchFor(app)

  void openQueue({
    ...(sabotage.storage?.(storage) ?? storage),
    ...plainSurroundings(),
    workerId: worker.id,
    clock,
    api: createApi({
      origin: backend.origin,
      token: worker.token,
      clock,
      fetch: sabotage.fetch?.(fetch) ?? fetch,
      onSignedOut: app.signOut,
    }),
    onRecord: () => onDisk("cache", "", () => {}),
    saveRecords: () => onDisk("write", "", () => {}),
    onRefused: (action) => onDisk("write", "", () => void app.returned.push(action)),
  }).then((queue) => {
    app.queue = queue
    void queue.sync()
  })
  return app
}
