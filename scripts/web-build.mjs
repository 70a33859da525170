import { createHash } from "node:crypto"
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { ROOT, runStep } from "./commands.mjs"
import { ensureDependencies } from "./dependencies.mjs"

const SOURCE_FOLDERS = ["apps/mobile", "packages/domain"]
const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|ios|vendor|uniwind-types\.d\.ts)$/
const BUILD = join(ROOT, "apps/mobile/dist/web/index.html")
const BUILT_FROM = join(ROOT, "apps/mobile/dist/web.sha256")

/**
 * @param {string} folder
 * @returns {string[]}
 */
function sourcesIn(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = `${folder}/${entry.name}`
      return entry.isDirectory() ? sourcesIn(path) : [path]
    })
}

function hashSources() {
  const hash = createHash("sha256")
  for (const path of ["package-lock.json", ...SOURCE_FOLDERS.flatMap(sourcesIn).sort()]) {
    hash.update(path).update(readFileSync(join(ROOT, path)))
  }
  return hash.digest("hex")
}

/** Builds the web app, unless the build in place was made from these same sources. */
export function ensureWebBuild() {
  ensureDependencies("everything")
  const sources = hashSources()
  const isBuilt = existsSync(BUILD) && existsSync(BUILT_FROM)
  if (isBuilt && readFileSync(BUILT_FROM, "utf8") === sources) return
  rmSync(BUILT_FROM, { force: true })
  runStep(
    "Building the web app (about a minute)",
    "npm run export:web -w apps/mobile --global=false",
  )
  writeFileSync(BUILT_FROM, sources)
}
