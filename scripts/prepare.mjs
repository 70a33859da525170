import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs"
import { join } from "node:path"
import { ensureBuilt } from "./build/apps.mjs"
import { ROOT } from "./commands.mjs"

const { env } = process
// npm runs this after a plain install too, which needs no build.
const isPacking = Boolean(env.npm_package_resolved)
const isReadyingGitInstall = Boolean(env._PACOTE_NO_PREPARE_)

/**
 * In a global install from git, npm links the package's folder to its temporary clone, unpacks
 * through the link, and deletes the clone. This puts back the empty folder that it began with.
 */
function undoLinkToClone() {
  const lib = process.platform === "win32" ? "" : "lib"
  const folder = join(
    env.npm_config_global_prefix ?? "",
    lib,
    "node_modules/construction-worker-check",
  )
  if (!existsSync(folder) || realpathSync(folder) !== realpathSync(ROOT)) return
  unlinkSync(folder)
  mkdirSync(folder)
}

if (isPacking || isReadyingGitInstall) await ensureBuilt()
if (isReadyingGitInstall) undoLinkToClone()
