import { type ChildProcess, spawn } from "node:child_process"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import pLimit from "p-limit"
import { builtFolder } from "../paths"
import type { PdfTask, PdfWorkerReply, PdfWorkerRequest, Stamp } from "./messages"

const PROGRAM = join(builtFolder("backend"), "pdf-worker.js")
// One thread, since on Linux a lowered priority applies only to the thread that asked for it.
const NODE_FLAGS = [
  "--single-threaded",
  "--expose-gc",
  "--max-old-space-size=256",
  "--max-semi-space-size=2",
]
const TIME_LIMIT_MS = MINUTE_MS
// Handing over a large file is the main thread's one real share of the work, so it is spread out.
const PAUSE_BETWEEN_SLICES_MS = 10
const IDLE_LIMIT_MS = 30 * SECOND_MS

export interface Original {
  /** Names a stored file, so that a run of copies of it reads it only once. */
  fileId?: string
  size: number
  slices: AsyncIterable<Uint8Array> | Iterable<Uint8Array>
}

/**
 * Does the PDF work, one piece at a time, in a low-priority process that runs only while needed.
 * However slow or hungry a file turns out to be, it can't hold up or bring down the server.
 */
export interface PdfWorker {
  open(original: Original): Promise<PdfWorkerReply>
  stamp(original: Original | null, stamp: Stamp): Promise<PdfWorkerReply>
  close(): Promise<void>
}

interface Running {
  child: ChildProcess
  ended: Promise<NodeJS.Signals | null>
  heldFileId?: string
}

function start(): Running {
  const child = spawn(process.execPath, [...NODE_FLAGS, PROGRAM], {
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  })
  const ended = new Promise<NodeJS.Signals | null>((resolve) => {
    child.on("error", () => resolve(null)).once("exit", (_, signal) => resolve(signal))
  })
  return { child, ended }
}

/** Waits until the message is written. A process that has gone is noticed through `ended`. */
function send({ child }: Running, request: PdfWorkerRequest): Promise<unknown> {
  return new Promise((resolve) => child.send(request, resolve))
}

async function load(running: Running, original: Original): Promise<void> {
  running.heldFileId = undefined
  await send(running, { kind: "begin", size: original.size })
  let offset = 0
  for await (const bytes of original.slices) {
    await send(running, { kind: "slice", offset, bytes })
    offset += bytes.length
    if (offset < original.size) await sleep(PAUSE_BETWEEN_SLICES_MS)
  }
  running.heldFileId = original.fileId
}

async function exchange(
  running: Running,
  original: Original | null,
  task: PdfTask,
): Promise<PdfWorkerReply> {
  if (original && (!original.fileId || original.fileId !== running.heldFileId)) {
    await load(running, original)
  }
  const { child, ended } = running
  const overtime = setTimeout(() => child.kill("SIGKILL"), TIME_LIMIT_MS)
  try {
    const replied = new Promise<PdfWorkerReply>((resolve) => child.once("message", resolve))
    void send(running, task)
    const outcome = await Promise.race([replied, ended])
    if (outcome && typeof outcome === "object") return outcome
    // Out of time, or out of memory.
    if (outcome === "SIGKILL" || outcome === "SIGABRT") return { flaw: "too_complex" }
    throw new Error("The stamping process ended")
  } finally {
    clearTimeout(overtime)
  }
}

export function createPdfWorker(): PdfWorker {
  const oneAtATime = pLimit(1)
  let running: Running | undefined
  let idle: NodeJS.Timeout | undefined
  let closed = false

  async function rest(): Promise<void> {
    const ending = running
    running = undefined
    ending?.child.kill()
    await ending?.ended
  }

  async function work(original: Original | null, task: PdfTask): Promise<PdfWorkerReply> {
    if (closed) throw new Error("The server is closing")
    clearTimeout(idle)
    if (!running?.child.connected) running = start()
    try {
      return await exchange(running, original, task)
    } finally {
      idle = setTimeout(rest, IDLE_LIMIT_MS).unref()
    }
  }

  return {
    open: (original) => oneAtATime(() => work(original, { kind: "open" })),
    stamp: (original, stamp) =>
      oneAtATime(() => work(original, { kind: "stamp", stamp, withOriginal: original !== null })),
    close() {
      closed = true
      return rest()
    },
  }
}
