import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import { messageOf, t } from "@/lib/words"
import { ApiFailure } from "@/services/api/failure"
import type { NoteDecision } from "@/services/decision-log"
import type { TabNews, Tabs } from "@/services/device/other-tabs"
import { diskFull } from "@/services/disk-full"
import { type Action, ACTION_FORMAT, type ActionKind, type PayloadOf } from "./action"
import { type LaneName, LANES, nextStepOf } from "./action-kinds"
import {
  type ActionStore,
  type AttachedFile,
  createActionStore,
  type Storage,
} from "./action-store"
import { createLane, type LaneSurroundings, type Outcome, settled } from "./lane"
import { firstIn, type QueueState } from "./queue-state"
import { type Sender, sendStep } from "./send-step"

export interface QueueOptions extends Storage, LaneSurroundings, Pick<Sender, "api" | "onRecord"> {
  workerId: string
  tabs: Tabs
  note: NoteDecision
  /** Takes in the answers that another tab has been given. */
  reloadRecords(): Promise<void>
  /** Puts on disk what `onRecord` was given, or rejects. */
  saveRecords(): Promise<void>
  /** Runs before an action moves to "Not accepted". If it fails, the action is tried again. */
  onRefused(action: Action, fileName: ActionStore["fileName"]): Promise<void>
}

export type NewAction = {
  [Kind in ActionKind]: {
    kind: Kind
    payload: PayloadOf<Kind>
    clientId: string
    files?: AttachedFile[]
    /** For an action that is being sent again. Otherwise it is now. */
    createdAt?: string
  }
}[ActionKind]

export interface Queue {
  state: StoreApi<QueueState>
  /** Resolves once the action and its files are on disk. Adding a queued clientId again does nothing. */
  add(action: NewAction): Promise<void>
  /** Tries every lane at once, and resolves when each has emptied or failed. */
  sync(): Promise<void>
  /** Forgets an action that was not accepted. */
  dismiss(clientId: string): Promise<void>
  fileName: ActionStore["fileName"]
  /** Stops sending and writing. What is unsent stays on disk for its owner. */
  close(): Promise<void>
}

function factsOf({ kind, stepsDone, attempts }: Action): Parameters<NoteDecision>[1] {
  return { kind, step: stepsDone + 1, attempts }
}

export async function openQueue(options: QueueOptions): Promise<Queue> {
  const { clock, tabs, note } = options
  const store = createActionStore(options, options.workerId)
  const stored = await store.load()
  await store.tidy()
  const state = createStore<QueueState>(() => ({ ...stored, lanes: {} }))
  const actions = (): Action[] => state.getState().actions
  const others = (clientId: string): Action[] =>
    actions().filter((action) => action.clientId !== clientId)
  const inFlight = new Map<LaneName, AbortController>()
  const abortRequests = (): void => inFlight.forEach((controller) => controller.abort())
  const oneAtATime = pLimit(1)
  let lastSequence = stored.actions.at(-1)?.sequence ?? 0
  let closed = false
  const sentButOnDisk = new Set<string>()

  async function writeProgress(action: Action): Promise<void> {
    // These outlive their answer's write, or a restart would bring back the status before them.
    // Any other action's files may be the very thing that is filling the disk.
    const setsStatus = action.kind === "checkIn" || action.kind === "checkOut"
    await options.saveRecords().catch((error: unknown) => {
      if (setsStatus) throw error
    })
    await (nextStepOf(action) ? store.update(action) : store.remove(action.clientId))
  }

  async function removeSent(): Promise<void> {
    if (closed || sentButOnDisk.size === 0) return
    await options.saveRecords()
    for (const clientId of sentButOnDisk) {
      await store.remove(clientId)
      sentButOnDisk.delete(clientId)
    }
  }

  // Every request can be repeated, so progress that fails to reach the disk costs only a repeat.
  // Sending goes on regardless: a full disk must not keep anyone on, or off, the fire list.
  async function recordProgress(action: Action): Promise<void> {
    const next = nextStepOf(action)
    await writeProgress(action).catch(() => next ?? sentButOnDisk.add(action.clientId))
    const updated = actions().map((held) => (held.clientId === action.clientId ? action : held))
    state.setState({ actions: next ? updated : others(action.clientId) })
    tabs.announce("changed")
  }

  async function recordFailure(action: Action, error: unknown): Promise<Outcome> {
    const failed = { ...action, attempts: action.attempts + 1, lastError: messageOf(error) }
    const cause = error instanceof ApiFailure ? error.kind : "phone"
    const refused =
      cause === "refused" &&
      (await options.onRefused(failed, store.fileName).then(
        () => true,
        () => false,
      ))
    note(refused ? "queue.refused" : "queue.retry", { ...factsOf(failed), cause })
    await recordProgress({ ...failed, refused })
    return refused ? "sent" : { failed: failed.attempts }
  }

  async function sendNext(name: LaneName): Promise<Outcome> {
    // On a weak signal, a more urgent lane gets all of it.
    await settled(lanes.slice(0, LANES.indexOf(name)))
    const action = firstIn(name, actions())
    const step = action && nextStepOf(action)
    if (closed || !step || !tabs.isSender.getState()) return "idle"

    // An upload part-way up would fill the link, so it starts again after the fire list is right.
    if (name === "attendance") abortRequests()
    const controller = new AbortController()
    inFlight.set(name, controller)
    try {
      const advanced = await sendStep({ ...options, store }, action, step, controller.signal)
      note("queue.sent", factsOf(action))
      await recordProgress(advanced)
      const next = nextStepOf(advanced)
      if (next) lanes[LANES.indexOf(next.lane)]?.nudge()
      return "sent"
    } catch (error) {
      // After any save, or a claim resubmitted as it is being refused would be dropped as a repeat.
      return controller.signal.aborted ? "sent" : oneAtATime(() => recordFailure(action, error))
    }
  }

  const lanes = LANES.map((name) =>
    createLane(
      () => sendNext(name),
      options,
      (laneState) =>
        state.setState((current) => ({ lanes: { ...current.lanes, [name]: laneState } })),
    ),
  )

  async function save({ files = [], ...given }: NewAction): Promise<void> {
    if (closed) throw new Error(t("Not saved: you have been signed out."))
    if (actions().some(({ clientId, refused }) => clientId === given.clientId && !refused)) return
    const action: Action = {
      ...given,
      format: ACTION_FORMAT,
      sequence: ++lastSequence,
      createdAt: given.createdAt ?? new Date(clock.now()).toISOString(),
      attachments: files.map(({ id, type, name }) => ({ id, type, name })),
      stepsDone: 0,
      uploadedUrls: [],
      attempts: 0,
      lastError: null,
      refused: false,
    }
    await store.create(action, files).catch(diskFull)
    sentButOnDisk.delete(action.clientId)
    state.setState({ actions: [...others(action.clientId), action] })
    note(given.createdAt ? "queue.saved-again" : "queue.saved", {
      kind: action.kind,
      held: actions().length,
    })
    sendNow()
  }

  function sendNow(): void {
    lanes.forEach((lane) => lane.wake())
    tabs.announce("send")
  }

  async function reload(): Promise<void> {
    const before = actions()
    // In this order, so that an action which has gone from the disk is already among the records.
    const onDisk = await store.load()
    await options.reloadRecords()
    if (before !== actions()) return reload()
    lastSequence = Math.max(lastSequence, onDisk.actions.at(-1)?.sequence ?? 0)
    const unsent = onDisk.actions.filter(({ clientId }) => !sentButOnDisk.has(clientId))
    state.setState({ ...onDisk, actions: unsent })
  }

  async function followOtherTabs(news: TabNews): Promise<void> {
    await oneAtATime(reload).catch(() => {})
    lanes.forEach((lane) => (news === "send" ? lane.wake() : lane.nudge()))
  }

  tabs.onNews((news) => void followOtherTabs(news))
  tabs.isSender.subscribe((isSender) => (isSender ? followOtherTabs("send") : abortRequests()))

  return {
    state,
    fileName: store.fileName,
    add: (action) => oneAtATime(() => save(action)),
    async sync() {
      sendNow()
      await oneAtATime(removeSent).catch(() => {})
      await settled(lanes)
    },
    dismiss: (clientId) =>
      oneAtATime(async () => {
        if (!actions().some((action) => action.clientId === clientId && action.refused)) return
        await store.remove(clientId)
        state.setState({ actions: others(clientId) })
        tabs.announce("changed")
      }),
    async close() {
      closed = true
      lanes.forEach((lane) => lane.stop())
      abortRequests()
      await settled(lanes)
      // A save that had begun finishes first.
      await oneAtATime(async () => {})
    },
  }
}
