import { countStatuses, formatInstant, PERSON_STATUSES } from "@cwc/domain"
import type { ReactElement } from "react"
import { aboutPerson } from "../../shared/roll-call-wording"
import type { Moment } from "../hooks/use-phone"
import { usePrinting } from "../hooks/use-printing"
import { headline, sectionTitle, statusLine } from "../wording"

/** The whole list with a box for each name, whatever has been searched for. */
export function PaperList({ state, view, now }: Moment): ReactElement | null {
  if (!usePrinting()) return null
  const counts = countStatuses(view.standings)
  return (
    <div className="hidden print:block">
      <p className="text-2xl font-extrabold">{headline(state, view, counts, now).text}</p>
      <p>{`List as at ${formatInstant(state.contact.listAt)}. Later arrivals are not on it.`}</p>
      {PERSON_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <section key={status} className="mt-4">
          <h2 className="break-after-avoid font-bold">{`${sectionTitle(status, Boolean(view.running))} (${counts[status]})`}</h2>
          <ul className="columns-3">
            {view.standings
              .filter((standing) => standing.status === status)
              .map((standing) => (
                <li
                  key={standing.person.id}
                  className="flex break-inside-avoid items-center gap-2 border-b border-divider py-1"
                >
                  <span className="size-6 shrink-0 border text-center leading-5">
                    {status === "safe" && "✓"}
                  </span>
                  <span className="min-w-0 text-xs">
                    <b className="block text-sm">{standing.person.fullName}</b>
                    {`${aboutPerson(standing.person)} · ${statusLine(standing, now)}`}
                  </span>
                </li>
              ))}
          </ul>
        </section>
      ))}
    </div>
  )
}
