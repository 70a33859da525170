import { idSchema, instantSchema, listedPersonSchema } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { rollCallMarks, rollCallPeople } from "../db/schema/roll-call"

export const exportedRollCallsSchema = z.object({
  rollCallTicks: z.array(
    z.object({ siteId: idSchema, at: instantSchema, by: z.string(), answer: z.string() }),
  ),
  rollCallListings: z
    .array(z.object({ siteId: idSchema, person: listedPersonSchema }))
    .describe("Their line on each list that was saved at the start or end of a roll call."),
})

export async function exportRollCalls(
  db: Db,
  workerId: string,
): Promise<z.infer<typeof exportedRollCallsSchema>> {
  const marks = await db
    .select()
    .from(rollCallMarks)
    .where(eq(rollCallMarks.workerId, workerId))
    .orderBy(rollCallMarks.at)
  return {
    rollCallTicks: marks.flatMap(({ content, ...mark }) =>
      content.type === "tick" ? { ...mark, answer: content.answer } : [],
    ),
    rollCallListings: await db
      .select()
      .from(rollCallPeople)
      .where(eq(rollCallPeople.workerId, workerId)),
  }
}
