import { rmSync } from "node:fs"
import { mkdtemp, readFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { pathToFileURL } from "node:url"
import { build, stop } from "esbuild"
import { giveUp } from "./commands.mjs"

/**
 * Lets a bundle run from any folder: packages and each source file's neighbours stay where they are.
 * @type {import("esbuild").Plugin}
 */
const keepLocations = {
  name: "keep-locations",
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^[@\w]/ }, ({ path, kind }) =>
      kind === "entry-point" || path.startsWith("@cwc/")
        ? undefined
        : { path: import.meta.resolve(path), external: true },
    )
    onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      loader: "ts",
      contents: (await readFile(path, "utf8")).replaceAll(
        "import.meta.url",
        JSON.stringify(pathToFileURL(path)),
      ),
    }))
  },
}

/**
 * Compiles a program and runs it in this process, so that signals reach it. A loader such as tsx
 * would stay in memory for as long as the server runs, which costs 80 MB.
 * @param {string} entry
 */
export async function runTypeScript(entry) {
  // The installation itself may be read-only.
  const folder = await mkdtemp(join(tmpdir(), "cwc-program-")).catch(() =>
    giveUp(`Can't start:\n  Can't write in ${tmpdir()}. Set TMPDIR to a folder that is writable.`),
  )
  const outfile = join(folder, "main.mjs")
  const removeFolder = () => rmSync(folder, { recursive: true, force: true })
  process.once("exit", removeFolder)
  await build({
    entryPoints: [entry],
    outfile,
    absWorkingDir: folder,
    bundle: true,
    platform: "node",
    format: "esm",
    sourcemap: "inline",
    sourcesContent: false,
    tsconfigRaw: {},
    plugins: [keepLocations],
  })
  await stop()
  process.setSourceMapsEnabled(true)
  await import(pathToFileURL(outfile).href)
  removeFolder()
}
