#!/usr/bin/env node
// package.json starts this with `exec`, or Debian's sh would swallow the signals that npm passes
// on. The second half of each of those scripts is for Windows, whose shell has no `exec`.
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { announce, giveUp, ROOT } from "../scripts/commands.mjs"
import { ensureDependencies, isCheckout } from "../scripts/dependencies.mjs"
import { tuneV8 } from "../scripts/tune-v8.mjs"
import { ensureWebBuild } from "../scripts/web-build.mjs"

const MODES = ["demo", "serve", "stand-in"]
const USAGE = `Usage: construction-worker-check [demo | serve | stand-in | --version]

  demo      The default. A demo company on 127.0.0.1, kept in DATA_DIR (./.data).
  serve     Real records. Needs PostgreSQL, mail and TLS.
  stand-in  An empty server in memory, with the /stand-in routes, for tests.

All three read PORT and OPERATOR_KEY from the environment. The rest of serve's settings are in
${join(ROOT, "docs/deployment.md")}`

const [mode = "demo", ...extra] = process.argv.slice(2)
if (["help", "--help", "-h"].includes(mode)) {
  console.log(USAGE)
  process.exit(0)
}
if (["--version", "-v"].includes(mode)) {
  console.log(JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8")).version)
  process.exit(0)
}
if (!MODES.includes(mode) || extra.length > 0) giveUp(USAGE)

if (isCheckout) {
  if (mode === "demo") ensureWebBuild()
  else ensureDependencies("server")
}
if (mode === "demo") announce("Starting the demo")

tuneV8()
// Only now is there an esbuild to import.
const { runTypeScript } = await import("../scripts/run-typescript.mjs")
await runTypeScript(join(ROOT, `apps/backend/src/modes/${mode}.ts`))
