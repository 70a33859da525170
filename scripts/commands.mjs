import { spawnSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { fileURLToPath } from "node:url"

export const ROOT = fileURLToPath(new URL("..", import.meta.url))

/** @type {{ version: string, dependencies: Record<string, string> }} */
export const MANIFEST = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"))

/**
 * Progress goes to stderr, which leaves stdout to whoever reads `npm pack`'s.
 * @param {string} step
 */
export function announce(step) {
  console.error(`\n▸ ${step}`)
}

/**
 * @param {string} reason
 * @returns {never}
 */
export function giveUp(reason) {
  console.error(`\n${reason}`)
  process.exit(1)
}

/**
 * Runs one of our own fixed command lines in the project's folder. The shell finds npm on Windows.
 * @param {string} command
 * @param {"stdout" | "stderr"} [output]
 */
export function succeeds(command, output = "stdout") {
  const { status, signal } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: ["ignore", process[output], "inherit"],
  })
  if (signal) giveUp(`Stopped by ${signal}: ${command}`)
  return status === 0
}

/**
 * A step that everything after it depends on.
 * @param {string} step
 * @param {string} command
 */
export function runStep(step, command) {
  announce(step)
  if (!succeeds(command, "stderr")) giveUp(`That failed: ${command}`)
}
