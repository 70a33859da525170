import { execFileSync } from "node:child_process"
import { PROJECT_ROOT } from "./stand-in-process"

/** The server reads its pages' styles and scripts, and its PDF worker, from the build. */
export function setup() {
  execFileSync(process.execPath, ["scripts/build.mjs", "backend", "web"], {
    cwd: PROJECT_ROOT,
    stdio: "inherit",
  })
}
