import { setTimeout as sleep } from "node:timers/promises"
import { SECOND_MS } from "@cwc/domain"
import type { FastifyBaseLogger } from "fastify"
import { loggableError } from "../logging"

/** Polls find retries that have come due, and jobs that another server left. */
const POLL_EVERY_MS = 5 * SECOND_MS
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
  /** Says that a job has been committed, so that it need not wait for the next poll. */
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
  const poller = setInterval(() => queues.forEach((queue) => queue.wake()), POLL_EVERY_MS).unref()
  let closed = false

  function addQueue<Job extends { id: string }>(definition: QueueDefinition<Job>): Queue {
    const loops = new Set<Promise<void>>()
    let wakes = 0

    function report(error: unknown, jobId?: string): undefined {
      if (!closed) log.error({ failure: loggableError(error), jobId }, `${definition.name} failed`)
    }

    async function runDueJobs(): Promise<void> {
      while (!closed) {
        const wakesBefore = wakes
        const job = await definition.claim().catch(report)
        // A job committed during the claim may have found no room for a loop of its own.
        if (!job && wakes === wakesBefore) return
        if (!job) continue
        startLoop()
        await definition.run(job).catch((error: unknown) => report(error, job.id))
      }
    }

    function startLoop(): void {
      if (closed || loops.size >= definition.concurrency) return
      const loop = runDueJobs().finally(() => loops.delete(loop))
      loops.add(loop)
    }

    const queue: Queue = {
      wake() {
        wakes++
        startLoop()
      },
      async drain() {
        queue.wake()
        while (loops.size > 0) await Promise.all(loops)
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
      clearInterval(poller)
      const drained = Promise.all(queues.map((queue) => queue.drain()))
      await Promise.race([drained, sleep(CLOSING_WAIT_MS, undefined, { ref: false })])
    },
  }
}
