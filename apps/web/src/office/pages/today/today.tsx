import { formatDate, type SiteSummary } from "@cwc/domain"
import type { ReactElement } from "react"
import { Link } from "react-router"
import { LIVE, useRecord } from "../../api/queries"
import { counted } from "../../lib/counted"
import { ukToday } from "../../lib/uk-calendar"
import { useShares } from "../../session/caller"
import { Muted, Screen, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Table } from "../../ui/table"
import { Attention } from "./attention"
import { FirstSteps } from "./first-steps"

const NAMES_SHOWN = 6

function SiteNow({ site }: { site: SiteSummary }): ReactElement {
  const shares = useShares()
  const query = { siteId: site.id, state: "on_site", limit: NAMES_SHOWN } as const
  const latest = useRecord("/admin/attendance", { query }, { ...LIVE, enabled: site.onSite > 0 })
  const names = latest.data?.items.slice(0, site.onSite).map(({ fullName }) => fullName) ?? []
  const others = site.onSite - names.length
  return (
    <>
      <Link
        to={shares.sites ? `/sites/${site.id}/on-site` : `/records?siteId=${site.id}&show=on_site`}
      >
        {counted(site.onSite, "worker")}
        {site.visitors ? ` and ${counted(site.visitors, "visitor")}` : ""}
      </Link>
      <Muted>
        {names.join(", ")}
        {names.length > 0 && others > 0 && ` and ${others} more`}
      </Muted>
    </>
  )
}

export function TodayPage(): ReactElement {
  const shares = useShares()
  const today = ukToday()
  const sites = useRecord("/admin/site-summaries", undefined, LIVE)
  return (
    <Screen title="Today" about={formatDate(today, "EEEE d MMMM yyyy")}>
      {shares.company && sites.data && <FirstSteps siteId={sites.data.items[0]?.id} />}
      <Section title="On site now">
        <Loaded query={sites}>
          {({ items }) => (
            <Table
              label="Sites"
              items={items.filter((site) => site.active || site.onSite > 0)}
              keyOf={({ id }) => id}
              empty={["No open sites", "Workers appear here as they check in at a site's gate."]}
              columns={{
                Site: (site) => (
                  <Link to={`/records?siteId=${site.id}&date=${today}`}>{site.name}</Link>
                ),
                "On site": (site) => <SiteNow site={site} />,
              }}
            />
          )}
        </Loaded>
      </Section>
      <Attention sites={sites.data?.items ?? []} />
    </Screen>
  )
}
