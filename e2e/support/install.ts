import { execFile } from "node:child_process"
import { join } from "node:path"
import { promisify } from "node:util"
import { PROJECT_ROOT } from "../../apps/backend/test/support/stand-in-process"

const npm = (cwd: string, ...args: string[]) => promisify(execFile)("npm", args, { cwd })

/** Packs the release and installs it globally under `prefix`, as the deployment page does. Gives its command. */
export async function installRelease(prefix: string) {
  const packed = await npm(PROJECT_ROOT, "pack", "--silent", "--pack-destination", prefix)
  const tarball = join(prefix, packed.stdout.trim())
  await npm(prefix, "install", "--global", "--prefix", prefix, "--prefer-offline", tarball)
  return join(prefix, "bin/construction-worker-check")
}
