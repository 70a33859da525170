import { readAsset } from "../paths"
import { Download } from "./download"
import { defineRoute, type Route } from "./route"

/** Serves a page's script, which the build makes from a `browser/main.ts`. */
export function browserScriptRoute(url: string, asset: string): Route {
  const script = new Download("text/javascript; charset=utf-8", readAsset(asset))
  return defineRoute({
    method: "GET",
    url,
    callers: [],
    summary: "A page's script",
    hidden: true,
    handle: async () => script,
  })
}
