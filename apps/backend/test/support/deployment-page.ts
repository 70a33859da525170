import { execFile } from "node:child_process"
import { readFileSync } from "node:fs"
import { delimiter, dirname } from "node:path"
import { promisify } from "node:util"
import { postgresProgram } from "./temp-postgres"

const PAGE = readFileSync(new URL("../../../../docs/deployment.md", import.meta.url), "utf8")

/** Runs the shell block of the deployment page that opens with this comment, and gives its output. */
export async function runDocumented(title: string, cwd: string, env: Record<string, string>) {
  const script = PAGE.split("```").find((block) => block.startsWith(`sh\n# ${title}\n`))
  if (!script) throw new Error(`The deployment page has no "${title}" block`)
  const PATH = [dirname(postgresProgram("pg_dump")), process.env.PATH].join(delimiter)
  const options = { cwd, env: { PATH, ...env } }
  return (await promisify(execFile)("sh", ["-ec", script.slice("sh".length)], options)).stdout
}
