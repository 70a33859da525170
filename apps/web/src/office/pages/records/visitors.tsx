import { formatInstant, formatRecent } from "@cwc/domain"
import type { ReactElement } from "react"
import { api } from "../../api/client"
import { useList } from "../../api/queries"
import { useShares } from "../../session/caller"
import { ConfirmButton } from "../../ui/dialogs"
import { Muted, Section } from "../../ui/layout"
import { PagedTable } from "../../ui/table"

export const NO_VISITORS = [
  "No visitors",
  "They are signed in on the gate, with a warden link that allows it.",
] as const

export function visitorCell(visitor: {
  fullName: string
  organisation: string | null
}): ReactElement {
  return (
    <b className="font-semibold">
      {visitor.fullName}
      <Muted>{visitor.organisation}</Muted>
    </b>
  )
}

export function DayVisitors({ siteId, date }: { siteId: string; date: string }): ReactElement {
  const shares = useShares()
  const list = useList("/admin/sites/{id}/visitors", {
    path: { id: siteId },
    query: { presentOn: date },
  })
  return (
    <Section title="Visitors">
      <PagedTable
        label="Visitors"
        list={list}
        empty={NO_VISITORS}
        columns={{
          Name: visitorCell,
          In: ({ arrivedAt }) => formatInstant(arrivedAt),
          Out: ({ arrivedAt, leftAt }) =>
            leftAt ? formatRecent(leftAt, arrivedAt) : "Not signed out",
          "Entered by": ({ enteredBy }) => enteredBy,
        }}
        actions={
          shares.company &&
          (({ id, fullName }) => (
            <ConfirmButton
              label="Erase"
              title={`Erase ${fullName}'s visit?`}
              done="Erased."
              run={() =>
                api.DELETE("/admin/sites/{id}/visitors/{visitorId}", {
                  params: { path: { id: siteId, visitorId: id } },
                })
              }
            >
              It leaves the site's records and the fire roll call for good.
            </ConfirmButton>
          ))
        }
      />
    </Section>
  )
}
