import pLimit from "p-limit"
import type { Files } from "@/services/device/files-types"
import type { CacheFolder } from "@/services/records/cache-folder"

export const DECISION_LOG_FILE = "activity-log.txt"
const MAX_LINES = 400
const MAX_LINE_LENGTH = 160

/** Kinds, codes, counts and durations only: never a position, name, token or typed text. */
type Facts = Record<string, string | number | boolean | null>

/** Returns at once and never throws. */
export type NoteDecision = (event: string, facts?: Facts) => void

export interface DecisionLog {
  note: NoteDecision
  /** Resolves once every line so far has been written, or has failed to be. */
  flush(): Promise<void>
}

/** What the queue and the geofence decided lately. It leaves the phone only if the worker shares it. */
export function createDecisionLog(cache: CacheFolder, files: Files): DecisionLog {
  const path = cache.pathTo(DECISION_LOG_FILE)
  const oneAtATime = pLimit(1)
  let unwritten: string[] = []

  async function append(lines: string[]): Promise<void> {
    const stored = (await files.exists(path))
      ? new TextDecoder().decode(await files.read(path)).split("\n")
      : []
    const text = [...stored, ...lines].slice(-MAX_LINES).join("\n")
    await cache.write(DECISION_LOG_FILE, new TextEncoder().encode(text))
  }

  const flush = (): Promise<void> =>
    oneAtATime(async () => {
      const lines = unwritten.splice(0)
      // Lines that meet a full disk are the ones that explain it, so they wait for the next write.
      if (lines.length > 0) await append(lines).catch(() => unwritten.unshift(...lines))
    })

  return {
    flush,
    note(event, facts = {}) {
      const details = Object.entries(facts).map(([name, value]) => `${name}=${value}`)
      const line = [new Date().toISOString(), event, ...details].join(" ").slice(0, MAX_LINE_LENGTH)
      unwritten = [...unwritten, line].slice(-MAX_LINES)
      void flush()
    },
  }
}
