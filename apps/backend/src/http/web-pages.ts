import { readFile } from "node:fs/promises"
import { extname, join } from "node:path"
import { OFFICE_PATH, ROLL_CALL_PATH, ROLL_CALL_WORKER_PATH } from "@cwc/domain"
import * as z from "zod"
import { builtFolder } from "../paths"
import { Download } from "./download"
import { Refusal } from "./refusals"
import { defineRoute, type Route } from "./route"

const TYPES: Record<string, string> = { ".html": "html", ".js": "javascript", ".css": "css" }

async function builtFile(name: string, headers?: Record<string, string>): Promise<Download> {
  const content = await readFile(join(builtFolder("web"), name)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === "ENOENT" ? new Refusal("not_found", "There is no such file.") : error
    },
  )
  return new Download(`text/${TYPES[extname(name)]}; charset=utf-8`, content, headers)
}

const publicFile = {
  method: "GET",
  callers: [],
  summary: "A file of apps/web",
  hidden: true,
} as const

const fileAt = (url: string, name: string): Route =>
  defineRoute({ ...publicFile, url, handle: () => builtFile(name) })

const scriptOrStyle = defineRoute({
  ...publicFile,
  url: "/web/:file",
  params: z.object({ file: z.string().regex(/^[\w-]+\.(js|css)$/) }),
  // Each name holds a hash of the content.
  handle: ({ params }) =>
    builtFile(`web/${params.file}`, { "cache-control": "public, max-age=31536000, immutable" }),
})

/** The pages of apps/web. They hold no data until their scripts call the API. */
export const webPageRoutes = [
  fileAt(ROLL_CALL_PATH, "warden.html"),
  fileAt(ROLL_CALL_WORKER_PATH, ROLL_CALL_WORKER_PATH),
  fileAt(OFFICE_PATH, "office.html"),
  fileAt(`${OFFICE_PATH}/*`, "office.html"),
  scriptOrStyle,
]
