import { type Language, LANGUAGES } from "@cwc/domain"
import { and, desc, eq, isNotNull } from "drizzle-orm"
import type { Db } from "../db/database"
import { attendance } from "../db/schema/attendance"

/** What to write to a worker in: the language of their latest declaration, or else every one. */
export async function languagesReadBy(db: Db, workerId: string): Promise<readonly Language[]> {
  const [latest] = await db
    .select({ shown: attendance.shown })
    .from(attendance)
    .where(and(eq(attendance.workerId, workerId), isNotNull(attendance.shown)))
    .orderBy(desc(attendance.startedAt))
    .limit(1)
  return latest?.shown ? [latest.shown.language] : LANGUAGES
}
