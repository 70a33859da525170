import type { Attendance } from "@cwc/domain"
import fc from "fast-check"
import { expect, test } from "vitest"
import { latestVisit } from "@/services/attendance/visit"
import type { Action } from "@/services/queue/action"

const AT = "2026-03-02T07:42:00.000Z"
const queued = (kind: string, clientId: string, payload: object) =>
  ({ kind, clientId, payload, createdAt: AT, stepsDone: 0, refused: false }) as Action

/** The server's records, newest first, once it has these actions. */
function recordsAfter(actions: Action[]): Attendance[] {
  let records: Attendance[] = []
  for (const { kind, clientId } of actions) {
    records = records.map((record) => ({ ...record, checkOutAt: AT }))
    if (kind === "checkIn") records.unshift({ clientId, checkOutAt: null } as Attendance)
  }
  return records.slice(0, 3)
}

test("whenever a refetch comes, Home shows the worker's last action", () => {
  const shifts = fc.array(fc.boolean(), { minLength: 1, maxLength: 6 })
  const property = fc.property(
    shifts,
    fc.nat(),
    fc.boolean(),
    fc.boolean(),
    (checksOut, count, replyLost, signaturesStuck) => {
      const made = checksOut.flatMap((leaves, index) => [
        queued("checkIn", `in-${index}`, { siteId: "site", siteName: "Example Wharf" }),
        ...(leaves ? [queued("checkOut", `out-${index}`, { checkInClientId: `in-${index}` })] : []),
      ])
      const answered = count % (made.length + 1)
      const awaitingSignature = made
        .slice(0, answered)
        .filter(({ kind }) => signaturesStuck && kind === "checkIn")
        .map((action) => ({ ...action, stepsDone: 1 }))
      const records = recordsAfter(made.slice(0, answered + Number(replyLost)))

      expect(latestVisit(records, [...awaitingSignature, ...made.slice(answered)])).toMatchObject({
        clientId: `in-${checksOut.length - 1}`,
        checkOutAt: checksOut.at(-1) ? AT : null,
        reported: answered + Number(replyLost) >= made.length,
      })
    },
  )
  fc.assert(property, { seed: 1, numRuns: 1000 })
})

test("a refused check-in is no visit, but a refused signature leaves the worker on site", () => {
  const refused = { ...queued("checkIn", "in", {}), refused: true }
  expect(latestVisit([], [refused])).toBeNull()
  expect(latestVisit(recordsAfter([refused]), [{ ...refused, stepsDone: 1 }])).toMatchObject({
    checkOutAt: null,
    reported: true,
  })
})
