// The demo, showing each saved edit. Vite answers on PORT, and passes on what is not in apps/web
// to the server (PORT + 1) or to the worker's app in Metro (PORT + 2).
import { spawn } from "node:child_process"
import { join } from "node:path"
import { ROOT } from "./commands.mjs"
import { ensureDependencies } from "./dependencies.mjs"
import { runServerOnEachEdit } from "./dev/server.mjs"

ensureDependencies()
// Imported late, since a fresh clone has no Vite yet.
const { servePages } = await import("./dev/pages.mjs")

const pages = Number(process.env.PORT || 3000)
const ports = { pages, server: pages + 1, metro: pages + 2 }

await servePages(ports)

const metro = spawn(
  process.execPath,
  ["scripts/expo-offline.js", "start", "--localhost", "--port", `${ports.metro}`],
  {
    cwd: join(ROOT, "apps/mobile"),
    // Metro stops watching under CI, and downloads a debugger unless it is headless.
    env: { ...process.env, CI: "false", EXPO_UNSTABLE_HEADLESS: "true" },
    stdio: ["ignore", "inherit", "inherit"],
  },
)
process.on("exit", () => metro.kill())
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0))

await runServerOnEachEdit({ PORT: `${ports.server}`, PAGES_PORT: `${ports.pages}` })
