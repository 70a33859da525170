import type { ReactElement, ReactNode } from "react"
import { Link } from "react-router"
import { useList } from "../../api/queries"
import { counted } from "../../lib/counted"
import { useShares } from "../../session/caller"
import { LinkButton } from "../../ui/buttons"
import { Muted, Screen, Section } from "../../ui/layout"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { LAPSING_LINKS, WardenLinkTable } from "./warden-links"

function LapsingLinks(): ReactNode {
  const list = useList("/admin/roll-call-links", { query: LAPSING_LINKS })
  return (
    Boolean(list.data?.length) && (
      <Section
        title="Warden links about to lapse"
        about="A renewed link carries on working on the warden's phone."
      >
        <WardenLinkTable list={list} />
      </Section>
    )
  )
}

export function SitesPage(): ReactElement {
  const shares = useShares()
  const list = useList("/admin/sites")
  return (
    <Screen
      title="Sites"
      actions={
        shares.company && (
          <LinkButton weight="main" to="/sites/new">
            Add a site
          </LinkButton>
        )
      }
    >
      <PagedTable
        label="Sites"
        list={list}
        empty={["No sites yet", "Add a site to get its gate poster."]}
        columns={{
          Site: ({ id, name }) => <Link to={`/sites/${id}`}>{name}</Link>,
          Crew: ({ assignedWorkerIds }) => counted(assignedWorkerIds.length, "worker"),
          RAMS: ({ rams }) => rams.map(({ title }) => title).join(", ") || <Muted>None</Muted>,
          State: ({ active }) => <Pill is={active ? ["Open", "success"] : ["Closed", "plain"]} />,
        }}
      />
      <LapsingLinks />
    </Screen>
  )
}
