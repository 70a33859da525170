import { readFileSync } from "node:fs"
import { join } from "node:path"
import { fileURLToPath } from "node:url"

// This file and the bundles in dist/apps/backend are equally deep, so it holds for both.
const ROOT = fileURLToPath(new URL("../../..", import.meta.url))

export const MIGRATIONS_FOLDER = join(ROOT, "apps/backend/migrations")

/** A folder that `npm run build` wrote. */
export function builtFolder(name: string): string {
  return join(ROOT, "dist/apps", name)
}

/** A built stylesheet, page script or text, named by its source's place under `src`. */
export function readAsset(name: string): string {
  return readFileSync(join(builtFolder("backend/assets"), name), "utf8")
}
