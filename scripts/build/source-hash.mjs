import { createHash } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { ROOT } from "../commands.mjs"

const NOT_SOURCE = /^(\..*|node_modules|dist|test|android|ios|vendor|.*\.d\.ts)$/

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

/** @param {string[]} folders */
export function hashSources(folders) {
  const hash = createHash("sha256")
  for (const path of ["package-lock.json", ...folders.flatMap(sourcesIn).sort()]) {
    hash.update(path).update(readFileSync(join(ROOT, path)))
  }
  return hash.digest("hex")
}
