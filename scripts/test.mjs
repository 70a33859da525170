import { announce, succeeds } from "./commands.mjs"
import { ensureWebBuild } from "./web-build.mjs"

/** @type {Record<string, { tests: string, vitestFlag: string }>} */
const SKIPPED_WITHOUT = {
  postgresql: {
    tests: "The server tests on PostgreSQL",
    vitestFlag: '--project "!server-postgres"',
  },
  "poppler-utils": {
    tests: "The tests of stamped copies",
    vitestFlag: '--exclude "**/stamp*.test.ts"',
  },
}

ensureWebBuild()
// Only now is there a tsx, to read the tests' own TypeScript for finding their programs.
const { register } = await import("tsx/esm/api")
register()
const { ensureTestTools } = await import("./test-tools.mjs")
const unavailable = ensureTestTools()
const skipped = Object.entries(SKIPPED_WITHOUT).filter(([name]) => unavailable.includes(name))

const suites = {
  "Rules, server and app logic": [
    "npx vitest run",
    ...skipped.map(([, skip]) => skip.vitestFlag),
  ].join(" "),
  "The app under the iOS and Android presets": "npm run test:native -w apps/mobile",
  "The app and pages in Chromium": "npx playwright test",
}
const results = Object.entries(suites).map(([name, command]) => {
  announce(name)
  return { name, passed: succeeds(command) }
})

announce("Results")
for (const { name, passed } of results) console.log(`${passed ? "passed " : "FAILED "} ${name}`)
for (const [name, { tests }] of skipped)
  console.log(`SKIPPED ${tests}: install ${name} to run them`)
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1
