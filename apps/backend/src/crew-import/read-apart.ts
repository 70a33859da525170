import { execFile } from "node:child_process"
import { join } from "node:path"
import { MEGABYTE, SECOND_MS } from "@cwc/domain"
import pLimit from "p-limit"
import { Refusal } from "../http/refusals"
import { builtFolder } from "../paths"
import type { CrewList, ReaderReply } from "./crew-list"

const COMMAND = ["--max-old-space-size=256", join(builtFolder("backend"), "crew-reader.js")]
const LIMITS = { timeout: 30 * SECOND_MS, maxBuffer: 64 * MEGABYTE }
const TOO_COMPLEX = "That spreadsheet is too large to read. Copy the crew into a new one."

const oneAtATime = pLimit(1)

function runReader(file: Buffer): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = execFile(process.execPath, COMMAND, LIMITS, (error, output) => {
      // A signal means that it ran out of time or memory.
      if (error) reject(error.signal ? new Refusal("too_large", TOO_COMPLEX) : error)
      else resolve(output)
    })
    // A reader that ends early is reported above.
    reader.stdin?.on("error", () => {}).end(file)
  })
}

/** Reads a spreadsheet in a process of its own, so that no file can hold up a check-in. */
export async function readApart(file: Buffer): Promise<CrewList> {
  const reply = JSON.parse(await oneAtATime(runReader, file)) as ReaderReply
  if ("fault" in reply) throw new Refusal(reply.fault.code, reply.fault.message)
  return reply.list
}
