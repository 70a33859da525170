import { type AccessSubject, formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { useList } from "../../api/queries"
import { Muted } from "../../ui/layout"
import { PagedTable } from "../../ui/table"
import { ROLE_NAMES } from "../../wording"
import { OneWorkerNotice, useWorkerFilter } from "../people/worker-name"
import { CompanyScreen } from "./company-screen"

const SUBJECTS: Record<AccessSubject, string> = {
  profile: "details",
  attendance: "visits",
  declarations: "declarations",
  documents: "documents",
  certifications: "cards",
  hours: "hours",
  claims: "claims",
  roll_call: "the roll call",
  phones: "phones",
  export: "a full export",
  erasure: "erasure",
}

export function AccessLogPage(): ReactElement {
  const list = useList("/admin/access-log", { query: { workerId: useWorkerFilter(), limit: 50 } })
  return (
    <CompanyScreen>
      <Muted>
        Who has read or changed workers' records. For one worker's lines, start from their page
        under People.
      </Muted>
      <OneWorkerNotice />
      <PagedTable
        label="Access log"
        list={list}
        empty={["Nothing logged yet", "A line is added whenever someone opens a worker's records."]}
        columns={{
          Who: ({ actorName, role, issuedBy }) => (
            <b className="font-semibold">
              {actorName}
              <Muted>{role === "warden" ? "Warden's link" : ROLE_NAMES[role]}</Muted>
              {issuedBy && <Muted>Made by {issuedBy}</Muted>}
            </b>
          ),
          When: ({ at }) => formatInstant(at),
          What: ({ kind, subject }) =>
            `${kind === "read" ? "Read" : "Changed"} ${SUBJECTS[subject]}`,
          Whose: ({ workers, hasMoreWorkers }) =>
            `${workers.map(({ fullName }) => fullName).join(", ")}${hasMoreWorkers ? " and others" : ""}`,
        }}
      />
    </CompanyScreen>
  )
}
