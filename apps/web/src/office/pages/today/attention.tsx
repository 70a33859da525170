import type { Page, SiteSummary } from "@cwc/domain"
import type { UseQueryResult } from "@tanstack/react-query"
import clsx from "clsx"
import { ChevronRight } from "lucide-react"
import type { ReactElement } from "react"
import { Link } from "react-router"
import { LIVE, useRecord } from "../../api/queries"
import { daysAfter, ukToday } from "../../lib/uk-calendar"
import { useShares } from "../../session/caller"
import { LinkButton } from "../../ui/buttons"
import { PANEL, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Nothing, Notice, Pill, type Tone } from "../../ui/status"
import { UNSIGNED_RAMS } from "../documents/documents"
import { cardQuery } from "../people/cards"
import { WORKER_VIEWS } from "../people/workers"
import { LAPSING_LINKS } from "../sites/warden-links"

const MOST_COUNTED = 20

interface Matter {
  title: string
  to: string
  tone: Tone
  list: UseQueryResult<Page<unknown>>
}

/** Each is the first page of the list that its link opens. */
function useMatters(): Matter[] {
  const shares = useShares()
  const limit = MOST_COUNTED
  const [sites, pay, company] = [shares.sites, shares.pay, shares.company].map((enabled) => ({
    ...LIVE,
    enabled,
  }))
  const matters: Matter[] = [
    {
      title: "Overdue visits",
      to: "/records?show=overdue",
      tone: "danger",
      list: useRecord("/admin/attendance", { query: { limit, attention: "overdue" } }, LIVE),
    },
    {
      title: "Warden links about to lapse",
      to: "/sites",
      tone: "danger",
      list: useRecord("/admin/roll-call-links", { query: { limit, ...LAPSING_LINKS } }, sites),
    },
    {
      title: "Flagged visits",
      to: "/records?show=flagged",
      tone: "warning",
      list: useRecord("/admin/attendance", { query: { limit, attention: "flagged" } }, LIVE),
    },
    {
      title: "Unsigned RAMS",
      to: "/documents/unsigned",
      tone: "warning",
      list: useRecord("/admin/assignments", { query: { limit, ...UNSIGNED_RAMS } }, sites),
    },
    {
      title: "Expired or expiring cards",
      to: "/people/cards?show=due",
      tone: "warning",
      list: useRecord("/admin/certifications", { query: { limit, ...cardQuery("due") } }, sites),
    },
    {
      title: "Cards to verify",
      to: "/people/cards?show=unverified",
      tone: "info",
      list: useRecord(
        "/admin/certifications",
        { query: { limit, ...cardQuery("unverified") } },
        sites,
      ),
    },
    {
      title: "Disputed hours",
      to: "/pay/hours?state=disputed",
      tone: "warning",
      list: useRecord("/admin/pay-periods", { query: { limit, state: "disputed" } }, pay),
    },
    {
      title: "Claims to decide",
      to: "/pay/claims?state=submitted",
      tone: "info",
      list: useRecord("/admin/claims", { query: { limit, state: "submitted" } }, pay),
    },
    {
      title: "Deletion requests",
      to: "/people?show=deletion",
      tone: "warning",
      list: useRecord(
        "/admin/workers",
        { query: { limit, ...WORKER_VIEWS.deletion.query } },
        company,
      ),
    },
    {
      title: "Invitations to send again",
      to: "/people?show=mail_failed",
      tone: "warning",
      list: useRecord(
        "/admin/workers",
        { query: { limit, ...WORKER_VIEWS.mail_failed.query } },
        sites,
      ),
    },
    {
      title: "Mail that failed this week",
      to: `/people/mail?status=failed&from=${daysAfter(ukToday(), -7)}`,
      tone: "warning",
      list: useRecord(
        "/admin/mail",
        { query: { limit, status: "failed", from: daysAfter(ukToday(), -7) } },
        company,
      ),
    },
  ]
  return matters.filter(({ list }) => list.isEnabled)
}

export function Attention({ sites }: { sites: SiteSummary[] }): ReactElement {
  const withoutWarden = sites.filter(({ active, wardenLinks }) => active && wardenLinks === 0)
  const matters = useMatters()
  const lists = matters.map(({ list }) => list)
  // "Nothing needs attention" is said only once every list has answered.
  const weakest = lists.find((list) => list.error) ?? lists.find((list) => !list.data)
  const open = matters.filter(({ list }) => list.data?.items.length)
  return (
    <Section title="Needs attention">
      {withoutWarden.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          action={<LinkButton to={`/sites/${id}/wardens`}>Give a warden a link</LinkButton>}
        >
          No fire warden can open the roll call at {name}.
        </Notice>
      ))}
      {open.length > 0 && (
        <ul className="grid gap-2 md:grid-cols-2">
          {open.map(({ title, to, tone, list: { data } }) => (
            <li key={title}>
              <Link
                to={to}
                className={clsx(
                  PANEL,
                  "flex min-h-14 items-center gap-3 font-semibold hover:border-outline",
                )}
              >
                <span className="grow">{title}</span>
                <Pill is={[`${data?.items.length}${data?.nextCursor ? "+" : ""}`, tone]} />
                <ChevronRight size={18} className="shrink-0" />
              </Link>
            </li>
          ))}
        </ul>
      )}
      {weakest && <Loaded query={weakest}>{() => null}</Loaded>}
      {!weakest && open.length + withoutWarden.length === 0 && (
        <Nothing title="Nothing needs attention">
          Anything that needs a decision will appear here.
        </Nothing>
      )}
    </Section>
  )
}
