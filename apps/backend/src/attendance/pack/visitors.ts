import { and, eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { visitors } from "../../db/schema/roll-call"
import { html, type Markup } from "../../http/html"
import { stayTouches } from "../uk-days"
import { personCell, timeCell } from "./register"

/** The register's rows for those who were signed in on the gate that day and are not workers. */
export async function visitorRows(db: Db, siteId: string, date: string): Promise<Markup[]> {
  const rows = await db
    .select()
    .from(visitors)
    .where(and(eq(visitors.siteId, siteId), stayTouches(date, visitors.arrivedAt, visitors.leftAt)))
    .orderBy(visitors.arrivedAt)
  return rows.map(
    (visitor) =>
      html`<tr>
        ${personCell(visitor.fullName, visitor.organisation ?? "")}
        ${timeCell(date, visitor.arrivedAt, "entered", visitor.enteredBy)}
        ${timeCell(date, visitor.leftAt, "entered", visitor.signedOutBy)}
        <td class="small">Visitor</td>
        <td>Nothing signed</td>
      </tr>`,
  )
}
