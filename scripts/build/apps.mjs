import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { giveUp, ROOT, runStep } from "../commands.mjs"
import { ensureDependencies } from "../dependencies.mjs"
import { hashSources } from "./source-hash.mjs"

/**
 * Each builds `apps/NAME` into `dist/apps/NAME`.
 * @type {Record<string, () => unknown>}
 */
const BUILDERS = {
  // Imported late, since a fresh clone has no esbuild yet.
  backend: async () => (await import("./backend.mjs")).buildBackend(),
  mobile: () =>
    runStep(
      "Building the worker's app (about a minute)",
      "npm run export:web -w apps/mobile --global=false",
    ),
  web: async () => (await import("./web.mjs")).buildWeb(),
}

/** @param {string} name */
export const sourceHashOf = (name) => hashSources([`apps/${name}`, "packages", "scripts/build"])

/** Builds each named app, unless its build in place was made from these same sources. */
export async function ensureBuilt(names = Object.keys(BUILDERS)) {
  ensureDependencies()
  for (const name of names) {
    const build = BUILDERS[name] ?? giveUp(`Choose from: ${Object.keys(BUILDERS).join(", ")}`)
    const sources = sourceHashOf(name)
    const builtFrom = join(ROOT, `dist/${name}.sha256`)
    if (existsSync(builtFrom) && readFileSync(builtFrom, "utf8") === sources) continue
    rmSync(builtFrom, { force: true })
    rmSync(join(ROOT, "dist/apps", name), { recursive: true, force: true })
    await build()
    writeFileSync(builtFrom, sources)
  }
}
