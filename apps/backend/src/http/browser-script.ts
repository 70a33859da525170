import { fileURLToPath } from "node:url"
import { build } from "esbuild"
import { Download } from "./download"
import { defineRoute, type Route } from "./route"

async function compile(entry: URL): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entry)],
    absWorkingDir: fileURLToPath(new URL(".", entry)),
    bundle: true,
    minify: true,
    target: "es2020",
    write: false,
  })
  return outputFiles.map((file) => file.text).join("")
}

/** Serves a page's TypeScript (kept in a `browser` folder), compiled when first asked for. */
export function browserScriptRoute(url: string, entry: URL): Route {
  let script: string | undefined
  return defineRoute({
    method: "GET",
    url,
    callers: [],
    summary: "A page's script",
    hidden: true,
    handle: async () =>
      new Download("text/javascript; charset=utf-8", (script ??= await compile(entry))),
  })
}
