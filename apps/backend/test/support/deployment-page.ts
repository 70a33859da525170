import { execFile } from "node:child_process"
import { readFileSync } from "node:fs"
import { delimiter, dirname } from "node:path"
import { promisify } from "node:util"
import { postgresProgram } from "./temp-postgres"

const BLOCKS = ["deployment", "admin-api"].flatMap((page) =>
  readFileSync(new URL(`../../../../docs/${page}.md`, import.meta.url), "utf8").split("```"),
)

function scriptTitled(title: string) {
  const block = BLOCKS.find((text) => text.startsWith(`sh\n# ${title}`))
  if (!block) throw new Error(`The docs have no "${title}" block`)
  return block.slice("sh".length)
}

/** Runs the docs' shell blocks that open with these comments, in one shell, and gives the output. */
export async function runDocumented(
  titles: string | string[],
  cwd: string,
  env: Record<string, string>,
) {
  const script = [titles].flat().map(scriptTitled).join("")
  const PATH = [dirname(postgresProgram("pg_dump")), process.env.PATH].join(delimiter)
  const options = { cwd, env: { PATH, ...env } }
  return (await promisify(execFile)("sh", ["-ec", script], options)).stdout
}
