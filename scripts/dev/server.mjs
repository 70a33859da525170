import { spawn } from "node:child_process"
import { once } from "node:events"
import { join } from "node:path"
import { setTimeout as pause } from "node:timers/promises"
import { ensureBuilt, sourceHashOf } from "../build/apps.mjs"
import { announce, ROOT } from "../commands.mjs"

const LOOK_EVERY_MS = 500

/**
 * Builds and starts the demo's server, and gives the way to stop it.
 * @param {Record<string, string>} settings
 */
async function startServer(settings) {
  await ensureBuilt(["backend"])
  const server = spawn(process.execPath, [join(ROOT, "dist/apps/backend/demo.js")], {
    env: { ...process.env, ...settings },
    stdio: ["ignore", "inherit", "inherit"],
  })
  const exited = once(server, "exit")
  const stop = () => {
    process.off("exit", stop)
    server.kill()
    return exited
  }
  process.on("exit", stop)
  return stop
}

/**
 * Compares the build's own hash of the sources, so what restarts the server is what would rebuild it.
 * @param {Record<string, string>} settings
 */
export async function runServerOnEachEdit(settings) {
  for (;;) {
    const running = sourceHashOf("backend")
    const stop = await startServer(settings).catch(() => announce("Fix that, and save again"))
    while (sourceHashOf("backend") === running) await pause(LOOK_EVERY_MS)
    announce("Restarting the server")
    await stop?.()
  }
}
