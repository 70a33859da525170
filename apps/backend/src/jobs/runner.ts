import { setTimeout as sleep } from "node:timers/promises"
import { SECOND_MS } from "@cwc/domain"
import type { FastifyBaseLogger } from "fastify"
import { loggableError } from "../logging"

const SHORTEST_PAUSE_MS = 10
const LONGEST_PAUSE_MS = 5 * SECOND_MS
const CLOSING_WAIT_MS = SECOND_MS

/** Work that waits as rows of one table, so it commits, is backed up and is erased with its records. */
interface QueueDefinition<Job> {
  name: string
  /** How many jobs one server runs at a time. */
  concurrency: number
  /** Takes a due job and puts it off, which keeps other servers away and retries it if this one dies. */
  claim(): Promise<Job | undefined>
  run(job: Job): Promise<void>
}

export interface Queue {
  /** Says that a job is being added. Its transaction need not have committed yet. */
  wake(): void
  /** Waits until this server has run every job that is due. */
  drain(): Promise<void>
}

export interface JobRunner {
  addQueue<Job extends { id: string }>(definition: QueueDefinition<Job>): Queue
  /** Waits briefly for the jobs in hand. Any that is cut off comes due again. */
  close(): Promise<void>
}

export function createJobRunner(log: FastifyBaseLogger): JobRunner {
  const queues: Queue[] = []
  let closed = false

  function addQueue<Job extends { id: string }>(definition: QueueDefinition<Job>): Queue {
    const loops = new Set<Promise<void>>()
    let pauseMs = LONGEST_PAUSE_MS
    let timer: NodeJS.Timeout | undefined

    function report(error: unknown, jobId?: string): undefined {
      if (!closed) log.error({ failure: loggableError(error), jobId }, `${definition.name} failed`)
    }

    async function runDueJobs(): Promise<void> {
      while (!closed) {
        const job = await definition.claim().catch(report)
        if (!job) return
        startLoop()
        await definition.run(job).catch((error: unknown) => report(error, job.id))
      }
    }

    function startLoop(): void {
      if (closed || loops.size >= definition.concurrency) return
      const loop = runDueJobs().finally(() => {
        loops.delete(loop)
        pollAfter(Math.min(pauseMs * 2, LONGEST_PAUSE_MS))
      })
      loops.add(loop)
    }

    // Polls are close together after a wake and then spread out, so a job is seen soon after its commit.
    function pollAfter(delayMs: number): void {
      pauseMs = delayMs
      clearTimeout(timer)
      timer = setTimeout(startLoop, delayMs).unref()
    }

    async function loopsEnded(): Promise<void> {
      while (loops.size > 0) await Promise.all(loops)
    }

    const queue: Queue = {
      wake: () => pollAfter(SHORTEST_PAUSE_MS),
      async drain() {
        // A loop already running may have looked before the newest job was committed.
        await loopsEnded()
        startLoop()
        await loopsEnded()
      },
    }
    queues.push(queue)
    startLoop()
    return queue
  }

  return {
    addQueue,
    async close() {
      closed = true
      const drained = Promise.all(queues.map((queue) => queue.drain()))
      await Promise.race([drained, sleep(CLOSING_WAIT_MS, undefined, { ref: false })])
    },
  }
}
