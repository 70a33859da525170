import { randomUUID } from "node:crypto"
import { DAY_MS, HOUR_MS, reportOn, SECOND_MS } from "@cwc/domain"
import fc from "fast-check"
import { afterAll, expect, test, vi } from "vitest"
import { checkOut } from "../../backend/test/support/check-in"
import { startTestServer } from "../../backend/test/support/test-server"
import { pass, type Signal, siteWith, statusesIn, syncAll } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())

const SEED = Number(process.env.SEED ?? 13)
const RUNS = Number(process.env.RUNS ?? 20)
const INSIDE = ["Ann", "Bob", "Cy", "Di"]
const UNSEEN = ["Ed", "Flo"]

const clockError = fc.constantFrom(
  0,
  25 * SECOND_MS,
  -25 * SECOND_MS,
  HOUR_MS,
  -HOUR_MS,
  2 * DAY_MS,
  -400 * DAY_MS,
)
const KINDS = {
  tick: 12,
  sync: 8,
  start: 3,
  scan: 2,
  lateScan: 1,
  leave: 1,
  visitor: 1,
  add: 1,
  end: 1,
  resume: 1,
  reload: 1,
  setClock: 1,
  nextAlarm: 1,
}
const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(KINDS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  phone: fc.nat(2),
  person: fc.nat(20),
  answer: fc.constantFrom("safe", "safe", "safe", "absent", "missing", "undone"),
  clockError,
  seconds: fc.integer({ min: 1, max: 40 }),
  signals: fc.array(fc.constantFrom<Signal>("good", "good", "none", "answers lost"), {
    minLength: 5,
    maxLength: 5,
  }),
})
const story = fc.record({
  clocks: fc.tuple(clockError, clockError, clockError),
  steps: fc.array(step, { minLength: 60, maxLength: 80 }),
})

/** Plays a story on three phones and the real server, keeping its own account of what truly happened. */
async function play({ clocks, steps }) {
  vi.setSystemTime(vi.getRealSystemTime())
  const { crew, visits, scan, addWarden, reports } = await siteWith(server, INSIDE, UNSEEN)
  const wardens = await Promise.all(clocks.map((error, n) => addWarden(`Warden ${n}`, error)))
  /** By name, and by true time. */
  let lastSeenSafe = {}
  const lastScanned = {}
  let ticksCounted = 0

  const safeIn = (statuses) => Object.keys(statuses).filter((name) => statuses[name] === "safe")
  function expectOnlyTheTickedSafe(statuses) {
    for (const name of safeIn(statuses)) expect(lastSeenSafe).toHaveProperty(name)
  }

  for (const [
    turn,
    { kind, phone, person, answer, clockError, seconds, signals },
  ] of steps.entries()) {
    pass(seconds / 60)
    const warden = wardens[phone]
    const name = [...INSIDE, ...UNSEEN][person % 6]
    const happenings = {
      start: warden.start,
      resume: warden.resume,
      reload: warden.reload,
      end: () => warden.end("drill"),
      tick() {
        warden.start()
        const { standings } = warden.view()
        const { id, fullName } = standings[person % standings.length].person
        warden.tick(id, answer)
        if (answer === "safe") lastSeenSafe[fullName] = Date.now()
      },
      add: () => warden.add(randomUUID(), `Stranger ${turn}`, "missing"),
      visitor: () => warden.signIn(randomUUID(), { visitor: { fullName: `Visitor ${turn}` } }),
      async scan() {
        visits[name] = await scan(name)
        lastScanned[name] = Date.now()
      },
      lateScan: () => scan(name, 45),
      leave: () => visits[name] && checkOut(crew[name], visits[name]),
      setClock: () => (warden.device.clockErrorMs = clockError),
      nextAlarm() {
        pass(5 * 60)
        lastSeenSafe = {}
      },
      sync() {
        const upcoming = [...signals]
        warden.device.signal = () => upcoming.pop() ?? "none"
        return warden.sync()
      },
    }
    await happenings[kind]()
    for (const each of wardens) expectOnlyTheTickedSafe(each.statusByName())
  }

  for (const warden of wardens) warden.device.signal = () => "good"
  await syncAll(...wardens, ...wardens)
  const [first] = wardens
  const agreed = first.statusByName()
  for (const warden of wardens) {
    expect(warden.store.read()).toMatchObject({
      unsentMarks: [],
      gateEntries: [],
      refusedEntries: [],
    })
    expect(new Set(warden.statuses)).toEqual(new Set([200]))
    expect(warden.view().running?.id).toBe(first.view().running?.id)
    expect(warden.statusByName()).toEqual(agreed)
  }
  expectOnlyTheTickedSafe(agreed)
  for (const name of safeIn(agreed)) {
    expect(lastSeenSafe[name]).toBeGreaterThan(lastScanned[name] ?? 0)
    ticksCounted++
  }
  if (!first.view().running) return ticksCounted

  first.end("real")
  await syncAll(...wardens)
  const [finished] = await reports()
  expect(statusesIn(finished)).toEqual(agreed)
  for (const warden of wardens) {
    const { rollCall, people } = warden.view()
    expect(reportOn(rollCall, finished.siteName, people)).toEqual(finished)
  }
  return ticksCounted
}

test(
  "ticks, lost requests and wrong clocks always converge, and make nobody safe whom no warden ticked",
  { timeout: RUNS * 15 * SECOND_MS },
  async () => {
    let ticksCounted = 0
    for (const [run, played] of fc
      .sample(story, { seed: SEED, numRuns: RUNS, unbiased: true })
      .entries()) {
      ticksCounted += await play(played).catch((cause) => {
        throw new Error(`Run ${run} of seed ${SEED} failed`, { cause })
      })
    }
    // Rules that made nobody safe at all would pass everything else.
    expect(ticksCounted).toBeGreaterThan(RUNS / 2)
  },
)
