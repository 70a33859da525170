// Adds the service worker to an exported web build, and a Brotli copy of each file worth compressing.
import { createHash } from "node:crypto"
import { readdir, readFile, writeFile } from "node:fs/promises"
import { join, resolve } from "node:path"
import { promisify } from "node:util"
import { brotliCompress, constants } from "node:zlib"
import { GATE_PATH, SERVICE_WORKER_PATH, SIGNED_IN_PATH } from "@cwc/domain"
import { generateSW } from "workbox-build"

const folder = resolve(process.argv[2])

async function writeServiceWorker() {
  const page = await readFile(join(folder, "index.html"))
  const { warnings } = await generateSW({
    cacheId: "worker-app",
    swDest: join(folder, SERVICE_WORKER_PATH),
    globDirectory: folder,
    globPatterns: ["**/*.{js,css,wasm,ttf,pfb,png,ico,webmanifest}"],
    // The app draws its own headers, and can't scan in a browser that lacks WebAssembly.
    globIgnores: ["**/@react-navigation/**", "**/*_nowasm_fallback.js"],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    // The server fills in the features, since it writes them into the page.
    additionalManifestEntries: [
      { url: "/", revision: `${createHash("sha256").update(page).digest("hex")}-%FEATURES%` },
    ],
    navigateFallback: "/",
    navigateFallbackAllowlist: [new RegExp(`^(/|${GATE_PATH}|/${SIGNED_IN_PATH})(\\?|$)`)],
    // Only East Asian PDFs need these tables, so each is kept once it has been used.
    runtimeCaching: [{ urlPattern: /\/vendor\/pdfjs\/cmaps\/[\w.-]+$/, handler: "CacheFirst" }],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  })
  // A file left out would show only as a phone that can't start without signal.
  if (warnings.length > 0) throw new Error(warnings.join("\n"))
}

async function compress(name) {
  // The best level is ten times slower, so it is kept for what a first visit waits on.
  const params = { [constants.BROTLI_PARAM_QUALITY]: name.startsWith("vendor") ? 9 : 11 }
  const path = join(folder, name)
  await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path), { params }))
}

const names = await readdir(folder, { recursive: true })
const compressible = names.filter((name) => /\.(js|css|wasm|ttf|ico)$/.test(name))
await Promise.all([writeServiceWorker(), ...compressible.map(compress)])
