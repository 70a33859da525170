import type { Backend } from "../support/backend"
import { manualClock, quiet } from "../support/manual-clock"
import { type Around, memoryDisk } from "../support/memory-disk"

/** One run of the app. Once killed, nothing that it was waiting for ever comes back. */
export interface Run {
  alive: boolean
  /** The routes of the requests that it is waiting on. */
  awaiting: string[]
}

interface Step {
  /** Absent for a request on its way, which outlives its sender. */
  run?: Run
  take(): unknown
}

export function seededRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1)
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0
    return (Math.imul(state ^ (state >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32
  }
}

export type World = ReturnType<typeof createWorld>

/** Nothing touches the disk or the network until `step` picks it, so a seed fixes the order. */
export function createWorld(seed: number, backend: Backend) {
  const random = seededRandom(seed)
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)]
  const chance = (probability: number) => random() < probability
  let steps: Step[] = []

  const world = {
    backend,
    pick,
    chance,
    clock: manualClock(Date.now()),
    disk: memoryDisk(),
    networkFaultRate: pick([0.1, 0.3, 0.6]),
    diskFaultRate: pick([0, 0, 0.1]),
    diskFull: false,
    /** Requests held up on the way, until something calls them. */
    stragglers: [] as Step[],
    tally: {} as Record<string, number>,
    count: (event: string) => void (world.tally[event] = (world.tally[event] ?? 0) + 1),
    schedule: (step: Step) => void steps.push(step),

    /** Takes one waiting step at random. False if there is none. */
    async step() {
      if (steps.length === 0) return false
      await steps.splice(Math.floor(random() * steps.length), 1)[0].take()
      await quiet()
      return true
    },

    kill(run: Run) {
      run.alive = false
      steps = steps.filter((step) => step.run !== run)
      world.clock.dropTimers()
    },

    /** An operation and its answer are two steps, so a kill can fall between them. */
    diskSteps:
      (run: Run): Around =>
      (operation, _name, perform) =>
        new Promise((resolve, reject) => {
          function take() {
            const needsSpace = operation === "set" || operation === "write"
            const mayFail = needsSpace || operation === "remove"
            try {
              if ((needsSpace && world.diskFull) || (mayFail && chance(world.diskFaultRate))) {
                world.count(`failed ${operation}`)
                throw new Error("The disk failed")
              }
              const result = perform()
              world.schedule({ run, take: () => resolve(result) })
            } catch (error) {
              reject(error)
            }
          }
          if (run.alive) world.schedule({ run, take })
        }),
  }
  return world
}
