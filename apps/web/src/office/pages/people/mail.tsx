import { calendarDateSchema, formatInstant } from "@cwc/domain"
import type { ReactElement } from "react"
import { Link } from "react-router"
import type { Schemas } from "../../api/client"
import { LIVE, useList } from "../../api/queries"
import { useChoice, useFilter } from "../../lib/address"
import { DateFilter, Filters, MenuFilter } from "../../ui/filters"
import { Muted } from "../../ui/layout"
import { Pill, type Tone } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { PeopleScreen } from "./people-screen"
import { OneWorkerNotice, useWorkerFilter } from "./worker-name"

type Mail = Schemas["NamedMail"]

const KINDS: Record<Mail["kind"], string> = {
  sign_in_code: "Sign-in code",
  invitation: "Invitation",
  staff_invitation: "Office invitation",
  erasure_notice: "Erasure notice",
  notice: "Notice",
}
const STATUSES: Record<Mail["status"], string> = {
  failed: "Failed",
  waiting: "Waiting",
  sent: "Sent",
}
const STATUS_TONES: Record<Mail["status"], Tone> = {
  failed: "danger",
  waiting: "info",
  sent: "success",
}

export function MailPage(): ReactElement {
  const status = useChoice("status", STATUSES)
  const from = useFilter("from", calendarDateSchema)
  const list = useList(
    "/admin/mail",
    { query: { status, from, workerId: useWorkerFilter() } },
    LIVE,
  )
  return (
    <PeopleScreen>
      <Filters>
        <MenuFilter
          name="status"
          label="Show"
          value={status}
          options={{ "": "All mail", ...STATUSES }}
        />
        <DateFilter name="from" label="Since" value={from} />
      </Filters>
      <OneWorkerNotice />
      <PagedTable
        label="Mail"
        list={list}
        empty={["No mail here", "Invitations and codes are listed as they are sent."]}
        columns={{
          To: ({ to, workerId, fullName }) =>
            fullName ? (
              <>
                <Link to={`/people/${workerId}`}>{fullName}</Link>
                <Muted>{to}</Muted>
              </>
            ) : (
              (to ?? "Address not kept")
            ),
          Kind: ({ kind }) => KINDS[kind],
          When: ({ sentAt, queuedAt }) => formatInstant(sentAt ?? queuedAt),
          Outcome: (mail) => (
            <>
              <Pill is={[STATUSES[mail.status], STATUS_TONES[mail.status]]} />
              <Muted>{mail.cause}</Muted>
            </>
          ),
        }}
      />
    </PeopleScreen>
  )
}
