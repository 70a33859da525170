import type { ReactElement, ReactNode } from "react"
import type { Schemas } from "../../api/client"
import { type PagedList, useList } from "../../api/queries"
import { useChoice, useSearchFilter } from "../../lib/address"
import { useShares } from "../../session/caller"
import { Filters, labelsOf, MenuFilter, SearchFilter } from "../../ui/filters"
import { Muted } from "../../ui/layout"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { COMPLIANCE_STANDINGS, INVITATION_STANDINGS } from "../../wording"
import { SiteFilter, useSiteFilter, useSiteNames } from "../sites/site-names"
import { InvitationProgress } from "./invitation-progress"
import { PeopleScreen } from "./people-screen"
import { workerCell } from "./worker-name"

export const WORKER_VIEWS = {
  current: { label: "Current workers", query: { active: "true" } },
  not_in: { label: "Not got in yet", query: { active: "true", signedIn: "false" } },
  mail_failed: {
    label: "Invitation failed",
    query: { active: "true", invitationState: "mail_failed" },
  },
  leavers: { label: "Leavers", query: { active: "false" } },
  deletion: { label: "Asked for deletion", query: { deletionRequested: "true" } },
  erased: { label: "Erased, records kept", query: { erased: "true" } },
} as const

export function WorkerTable(props: {
  list: PagedList<Schemas["WorkerView"]>
  empty: [string, string]
  actions?: (worker: Schemas["WorkerView"]) => ReactNode
}): ReactElement {
  const shares = useShares()
  const siteNames = useSiteNames()
  return (
    <PagedTable
      label="Workers"
      columns={{
        Name: (worker) => workerCell({ ...worker, workerId: worker.id }),
        "E-mail": shares.company && ((worker) => !worker.erasedAt && worker.email),
        Sites:
          shares.sites &&
          (({ siteIds = [] }) =>
            siteIds.map((id) => siteNames[id]).join(", ") || <Muted>None</Muted>),
        App:
          shares.sites &&
          (({ active, invitationState }) =>
            active && invitationState && <Pill is={INVITATION_STANDINGS[invitationState]} />),
        Compliance:
          shares.sites &&
          (({ active, complianceStatus }) =>
            active && complianceStatus && <Pill is={COMPLIANCE_STANDINGS[complianceStatus]} />),
      }}
      {...props}
    />
  )
}

export function WorkersPage(): ReactElement {
  const shares = useShares()
  const { current, not_in, mail_failed, leavers, deletion, erased } = WORKER_VIEWS
  const offered = labelsOf({
    current,
    ...(shares.sites && { not_in, mail_failed }),
    leavers,
    ...(shares.company && { deletion, erased }),
  })
  const asked = useChoice("show", WORKER_VIEWS)
  const show = asked && asked in offered ? asked : "current"
  const siteId = useSiteFilter()
  const search = useSearchFilter()
  const list = useList("/admin/workers", {
    query: { ...WORKER_VIEWS[show].query, ...(shares.sites && { siteId }), search, order: "name" },
  })
  const isFiltered = search || siteId || show !== "current"
  return (
    <PeopleScreen>
      {shares.company && <InvitationProgress />}
      <Filters>
        <SearchFilter />
        <MenuFilter name="show" label="Show" value={show} options={offered} />
        {shares.sites && <SiteFilter />}
      </Filters>
      <WorkerTable
        list={list}
        empty={
          isFiltered
            ? ["Nobody matches", "Try fewer words, or another filter."]
            : ["No workers yet", "An owner can invite one, or import a list from a spreadsheet."]
        }
      />
    </PeopleScreen>
  )
}
