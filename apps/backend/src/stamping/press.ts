import { type ChildProcess, fork } from "node:child_process"
import { createRequire } from "node:module"
import { fileURLToPath, pathToFileURL } from "node:url"
import { MINUTE_MS, SECOND_MS } from "@cwc/domain"
import type { PressReply, PressRequest, Stamp } from "./messages"

const ENTRY = fileURLToPath(new URL("press/main.ts", import.meta.url))
const TSX = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href
const HEAP_LIMIT_MB = 256
const TIME_LIMIT_MS = MINUTE_MS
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
export interface Press {
  stamp(original: Original | null, stamp: Stamp): Promise<PressReply>
  close(): Promise<void>
}

interface Running {
  child: ChildProcess
  ended: Promise<NodeJS.Signals | null>
  heldFileId?: string
}

function start(): Running {
  const child = fork(ENTRY, {
    execArgv: ["--import", TSX, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  })
  const ended = new Promise<NodeJS.Signals | null>((resolve) => {
    child.on("error", () => resolve(null)).once("exit", (_, signal) => resolve(signal))
  })
  return { child, ended }
}

/** Waits until the message is written. A process that has gone is noticed through `ended`. */
function send({ child }: Running, request: PressRequest): Promise<unknown> {
  return new Promise((resolve) => child.send(request, resolve))
}

async function load(running: Running, original: Original): Promise<void> {
  running.heldFileId = undefined
  await send(running, { kind: "begin", size: original.size })
  let offset = 0
  for await (const bytes of original.slices) {
    await send(running, { kind: "slice", offset, bytes })
    offset += bytes.length
  }
  running.heldFileId = original.fileId
}

async function exchange(
  running: Running,
  original: Original | null,
  stamp: Stamp,
): Promise<PressReply> {
  if (original && (!original.fileId || original.fileId !== running.heldFileId)) {
    await load(running, original)
  }
  const { child, ended } = running
  const overtime = setTimeout(() => child.kill("SIGKILL"), TIME_LIMIT_MS)
  try {
    const replied = new Promise<PressReply>((resolve) => child.once("message", resolve))
    void send(running, { kind: "stamp", stamp, withOriginal: original !== null })
    const outcome = await Promise.race([replied, ended])
    if (outcome && typeof outcome === "object") return outcome
    // Out of time, or out of memory.
    if (outcome === "SIGKILL" || outcome === "SIGABRT") return { flaw: "too_complex" }
    throw new Error("The stamping process ended")
  } finally {
    clearTimeout(overtime)
  }
}

export function createPress(): Press {
  let running: Running | undefined
  let turn: Promise<unknown> = Promise.resolve()
  let idle: NodeJS.Timeout | undefined
  let closed = false

  async function rest(): Promise<void> {
    const ending = running
    running = undefined
    ending?.child.kill()
    await ending?.ended
  }

  async function work(original: Original | null, stamp: Stamp): Promise<PressReply> {
    if (closed) throw new Error("The server is closing")
    clearTimeout(idle)
    if (!running?.child.connected) running = start()
    try {
      return await exchange(running, original, stamp)
    } finally {
      idle = setTimeout(rest, IDLE_LIMIT_MS).unref()
    }
  }

  return {
    stamp(original, stamp) {
      const reply = turn.then(() => work(original, stamp))
      turn = reply.catch(() => {})
      return reply
    },
    close() {
      closed = true
      return rest()
    },
  }
}
