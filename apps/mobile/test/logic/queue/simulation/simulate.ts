import { DAY_MS, HOUR_MS } from "@cwc/domain"
import type { ActionKind } from "@/services/queue/action"
import type { Backend, TestWorker } from "../support/backend"
import { quiet } from "../support/manual-clock"
import { type Sample, sampleActions } from "../support/sample-actions"
import { launch, type Sabotage } from "./app"
import { deliveryProblems, diskProblems, type Entry, entryFor, orderProblems } from "./verdict"
import { createWire } from "./wire"
import { createWorld } from "./world"

const EVENTS_PER_SEED = 60
const DRAIN_STEP_LIMIT = 20_000

/** How often each is made, against the others. */
const KINDS: Record<ActionKind, number> = {
  checkIn: 5,
  checkOut: 5,
  signDocument: 2,
  confirmHours: 1,
  disputeHours: 1,
  submitClaim: 3,
  addCertification: 1,
  requestDeletion: 1,
}

const weighted = <Name extends string>(weights: Record<Name, number>): Name[] =>
  Object.entries<number>(weights).flatMap(([name, weight]) => Array(weight).fill(name))

/** Two workers share one phone through a bad day. Gives every guarantee that was broken. */
export async function simulate(seed: number, backend: Backend, sabotage: Sabotage = {}) {
  const world = createWorld(seed, backend)
  const { chance, clock, pick } = world
  const wire = createWire(world)
  const sample = sampleActions(backend)
  const workers = [await backend.addWorker(), await backend.addWorker()]
  const ledger: Entry[] = []
  const problems: string[] = []
  const ledgerOf = (worker: TestWorker) => ledger.filter((entry) => entry.worker === worker)
  const lastOf = (...kinds: ActionKind[]) =>
    ledgerOf(app.worker).findLast(
      ({ action, shownAs }) => kinds.includes(action.kind) && shownAs !== "not saved",
    )
  const actions = () => app.queue?.state.getState().actions ?? []
  let app = launch(world, wire, workers[0], sabotage)

  function restart(worker = app.worker) {
    world.kill(app)
    app = launch(world, wire, worker, sabotage)
  }

  function add(made: Sample) {
    const entry: Entry = { ...made, worker: app.worker, shownAs: "unknown" }
    ledger.push(entry)
    world.count(made.action.kind)
    app.queue!.add(made.action).then(
      () => (entry.shownAs = "saved"),
      () => (entry.shownAs = "not saved"),
    )
  }

  const events = {
    async act() {
      const kind = pick(weighted(KINDS))
      const visit = lastOf("checkIn", "checkOut")
      if (kind === "checkOut" && visit?.action.kind !== "checkIn") return
      if (kind === "requestDeletion" && lastOf(kind)) return
      if (app.queue) add(await sample(app.worker, kind, { visit, receipts: pick([1, 2, 3]) }))
    },
    async resubmit() {
      const refused = app.returned.pop()
      if (!refused || ["checkIn", "checkOut", "requestDeletion"].includes(refused.kind)) return
      const instead = entryFor(ledger, refused)
      if (ledger.findLast(({ action }) => action.clientId === refused.clientId) !== instead) return
      world.count("resubmitted")
      add(await sample(app.worker, refused.kind, { instead }))
    },
    dismiss() {
      const refused = pick(actions().filter((action) => action.refused))
      if (!refused) return
      world.count("dismissed")
      entryFor(ledger, refused)!.dismissed = true
      app.queue!.dismiss(refused.clientId).catch(() => {})
    },
    kill: () => restart(),
    signOut: () => app.signOut(),
    sync: () => void app.queue?.sync(),
    wait: () => void clock.fireNext(),
    clockJump: () => clock.jump(pick([-400 * DAY_MS, -2 * HOUR_MS, HOUR_MS, DAY_MS])),
    diskSpace: () => void (world.diskFull = !world.diskFull && chance(0.3)),
    straggler: () => void world.stragglers.splice(0, 1).forEach(world.schedule),
  }
  const eventNames = weighted<keyof typeof events>({
    act: 8,
    resubmit: 3,
    dismiss: 1,
    kill: 2,
    signOut: 1,
    sync: 2,
    wait: 5,
    clockJump: 1,
    diskSpace: 2,
    straggler: 1,
  })

  async function step() {
    if (app.signedOut) {
      restart(pick(workers))
      await quiet()
    }
    if (app.awaiting.length > 1 && app.awaiting.some((route) => route.startsWith("/attendance")))
      problems.push(`attendance shared the link: ${app.awaiting.join(", ")}`)
    return world.step()
  }

  /** Only the queue's own timers drive this, so a lane that missed its wake stays stuck. */
  async function drain() {
    for (let taken = 0; taken < DRAIN_STEP_LIMIT; taken++) {
      await quiet()
      if (!(await step()) && !clock.fireNext()) break
    }
    if (!app.queue || app.signingOut || actions().some(({ refused }) => !refused))
      problems.push("stuck: the queue did not empty")
  }

  for (let count = 0; count < EVENTS_PER_SEED; count++) {
    const name = pick(eventNames)
    world.count(name)
    await events[name]()
    await quiet()
    while (chance(0.9) && (await step()));
  }

  Object.assign(world, { networkFaultRate: 0, diskFaultRate: 0, diskFull: false })
  await drain()
  for (const worker of workers) {
    restart(worker)
    await drain()
    world.stragglers.splice(0).forEach(world.schedule)
    await drain()
    const names = world.disk.names().filter((name) => name.includes(worker.id))
    problems.push(
      ...deliveryProblems(ledgerOf(worker), await worker.facts(), actions(), wire),
      ...orderProblems(ledgerOf(worker), wire, "failed set" in world.tally),
      ...diskProblems(names, actions()),
    )
  }
  for (const { shownAs } of ledger) world.count(`shown as ${shownAs}`)
  return { problems: problems.map((problem) => `seed ${seed}: ${problem}`), tally: world.tally }
}

/** Runs seeds one after another, and adds up what happened in them. */
export async function simulateSeeds(
  { first = 1, seeds }: { first?: number; seeds: number },
  backend: () => Backend,
  sabotage?: Sabotage,
) {
  const total = { problems: [] as string[], tally: {} as Record<string, number> }
  for (let seed = first; seed < first + seeds; seed++) {
    const { problems, tally } = await simulate(seed, backend(), sabotage)
    total.problems.push(...problems)
    for (const [name, count] of Object.entries(tally))
      total.tally[name] = (total.tally[name] ?? 0) + count
  }
  return total
}
