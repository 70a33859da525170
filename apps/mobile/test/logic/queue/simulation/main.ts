import { parseArgs } from "node:util"
import * as z from "zod"
import { modelBackend } from "../support/model-backend"
import { simulateSeeds } from "./simulate"

const USAGE = "Usage: npm run simulate -- [--seeds 10000] [--first 1], each a whole number from 1."
const count = z.coerce.number().int().min(1)

function readRange() {
  try {
    const { values } = parseArgs({
      options: { seeds: { type: "string" }, first: { type: "string" } },
    })
    return z.object({ seeds: count.default(10_000), first: count.default(1) }).parse(values)
  } catch {
    console.error(USAGE)
    process.exit(2)
  }
}

const range = readRange()
// A simulation that stopped part-way must not pass for a clean one.
process.exitCode = 1
console.log(`Simulating ${range.seeds} seeds, from ${range.first}…`)
void simulateSeeds(range, modelBackend).then(({ problems, tally }) => {
  console.table(Object.fromEntries(Object.entries(tally).sort()))
  for (const problem of problems.slice(0, 20)) console.error(problem)
  console.log(`${range.seeds} seeds, ${problems.length} problems.`)
  if (problems.length === 0) process.exitCode = 0
})
