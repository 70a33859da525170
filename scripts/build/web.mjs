import { readFile, rm } from "node:fs/promises"
import { join } from "node:path"
import { build as bundle, stop } from "esbuild"
import { build } from "vite"
import { ROOT } from "../commands.mjs"

const SOURCE = join(ROOT, "apps/web")
const OUTPUT = join(ROOT, "dist/apps/web")

/**
 * The addresses of everything that an entry loads.
 * @param {import("vite").Manifest} manifest
 * @param {string} name
 * @returns {string[]}
 */
function filesOf(manifest, name) {
  const chunk = manifest[name]
  if (!chunk) throw new Error(`The build made no ${name}`)
  const imported = (chunk.imports ?? []).flatMap((other) => filesOf(manifest, other))
  return [...[chunk.file, ...(chunk.css ?? [])].map((file) => `/${file}`), ...imported]
}

export async function buildWeb() {
  // Under a test runner this is "test", which would bundle React's development build.
  process.env.NODE_ENV = "production"
  await build({ root: SOURCE, logLevel: "warn" })
  // Built apart, since a chunk that the two shared would bring office code to the warden's page.
  await build({
    root: SOURCE,
    logLevel: "warn",
    build: {
      emptyOutDir: false,
      manifest: false,
      chunkSizeWarningLimit: 900,
      rolldownOptions: { input: join(SOURCE, "office.html") },
    },
  })

  const manifestFile = join(OUTPUT, "manifest.json")
  const files = new Set(filesOf(JSON.parse(await readFile(manifestFile, "utf8")), "warden.html"))
  await bundle({
    entryPoints: { "roll-call-offline": join(SOURCE, "src/warden/service-worker.ts") },
    outdir: OUTPUT,
    bundle: true,
    minify: true,
    target: ["chrome90", "safari15"],
    define: { PAGE_FILES: JSON.stringify([...files]) },
  })
  await Promise.all([rm(manifestFile), stop()])
}
