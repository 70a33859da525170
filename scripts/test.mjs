import { execSync } from "node:child_process"
import { basename } from "node:path"
import { announce, ROOT, runStep, succeeds } from "./commands.mjs"

/** @type {Record<string, string>} */
const SKIPPED_WITHOUT = {
  postgresql: "The server tests on PostgreSQL",
  pgbouncer: "The tests of staying up through database faults",
  "poppler-utils": "The stamping tests, and the document tests in Chromium",
}

/**
 * How the names of the Vitest files that need each package begin.
 * @type {Record<string, string>}
 */
const FILES_NEEDING = { pgbouncer: "stay-up", "poppler-utils": "stamping" }

/**
 * Vitest's --exclude does not reach into projects, so the files to keep are named instead.
 * @param {string[]} prefixes
 */
function allTestsBut(prefixes) {
  const listing = execSync("npx vitest list --filesOnly --json", { cwd: ROOT, encoding: "utf8" })
  /** @type {{ file: string }[]} */
  const tests = JSON.parse(listing)
  const names = new Set(tests.map(({ file }) => basename(file)))
  return [...names].filter((name) => !prefixes.some((prefix) => name.startsWith(prefix))).join(" ")
}

// In its own process, because Vite sets NODE_ENV and the tests would inherit it.
runStep("Building", `"${process.execPath}" scripts/build.mjs`)
// Only now is there a tsx, to read the tests' own TypeScript for finding their programs.
const { register } = await import("tsx/esm/api")
register()
const { ensureTestTools } = await import("./test-tools.mjs")
const unavailable = ensureTestTools()

let vitest = "npx vitest run"
let playwright = "npx playwright test"
const skippedFiles = unavailable.flatMap((name) => FILES_NEEDING[name] ?? [])
if (skippedFiles.length > 0) vitest += ` ${allTestsBut(skippedFiles)}`
if (unavailable.includes("poppler-utils")) playwright += " --grep-invert documents.spec"
if (unavailable.includes("postgresql")) vitest += ' --project "!server-postgres"'

const suites = {
  "The app under the iOS and Android presets": "npm run test:native -w apps/mobile",
  "The app and pages in Chromium": playwright,
  "Rules, server and app logic": vitest,
}
const results = Object.entries(suites).map(([name, command]) => {
  announce(name)
  return { name, passed: succeeds(command) }
})

announce("Results")
for (const { name, passed } of results) console.log(`${passed ? "passed " : "FAILED "} ${name}`)
for (const name of unavailable)
  console.log(`SKIPPED ${SKIPPED_WITHOUT[name]}: install ${name} to run them`)
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1
