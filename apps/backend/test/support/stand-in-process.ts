import { spawn } from "node:child_process"
import { once } from "node:events"
import { resolve } from "node:path"
import { OPERATOR_KEY, serverAt } from "./api"

// From the working folder, since Jest, Vitest and Playwright disagree about `import.meta`.
export const PROJECT_ROOT = process.cwd().replace(/[\\/]apps[\\/]\w+$/, "")
export const COMMAND = resolve(PROJECT_ROOT, "bin/construction-worker-check.mjs")

/** Starts one of the server's modes as its own process, and waits until it says where it is. */
export async function spawnServer(
  mode: string,
  env: Record<string, string> = {},
  program = resolve(PROJECT_ROOT, `dist/apps/backend/${mode}.js`),
) {
  const child = spawn(process.execPath, [program, mode], {
    env: { ...process.env, PORT: "0", OPERATOR_KEY, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  })
  const exited = once(child, "exit")
  let output = ""
  const url = await new Promise<string>((ready, fail) => {
    const read = (chunk: Buffer) => {
      output += chunk
      const address = /ready at (http:\/\/[\w.:]+)/.exec(output)?.[1]
      if (address) ready(address)
    }
    child.stdout.on("data", read)
    child.stderr.on("data", read)
    child.once("close", () => fail(new Error(`The server did not start:\n${output}`)))
  })
  return {
    ...serverAt(url),
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      await exited
    },
  }
}

export const spawnStandIn = (env: Record<string, string> = {}) =>
  spawnServer("stand-in", { RATE_LIMITS: "off", ...env })
