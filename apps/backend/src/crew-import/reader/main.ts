import { constants, getPriority, setPriority } from "node:os"
import { buffer } from "node:stream/consumers"
import type { ReaderReply } from "../crew-list"
import { readCrewList } from "./read-crew-list"
import { Unreadable } from "./unreadable"

async function answer(): Promise<ReaderReply> {
  try {
    return { list: await readCrewList(await buffer(process.stdin)) }
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error
    return { fault: { code: error.code, message: error.message } }
  }
}

// Only lowering is allowed, and the server may itself have been started at a low priority.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))
process.stdout.write(JSON.stringify(await answer()))
