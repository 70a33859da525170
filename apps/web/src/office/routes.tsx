import type { ComponentType, ReactElement } from "react"
import { Link, Outlet, type RouteObject } from "react-router"
import { AccessLogPage } from "./pages/company/access-log"
import { KeysPage } from "./pages/company/keys"
import { RetentionPage } from "./pages/company/retention"
import { StaffPage } from "./pages/company/staff"
import { DocumentPage } from "./pages/documents/document"
import { DocumentsPage, UnsignedPage } from "./pages/documents/documents"
import { ClaimPage, ClaimsPage } from "./pages/pay/claims"
import { DraftPage } from "./pages/pay/draft"
import { PeriodPage } from "./pages/pay/period"
import { PeriodsPage } from "./pages/pay/periods"
import { CardsPage } from "./pages/people/cards"
import { ImportPage } from "./pages/people/import"
import { MailPage } from "./pages/people/mail"
import { WorkerPage } from "./pages/people/worker"
import { WorkersPage } from "./pages/people/workers"
import { RollCallPage, RollCallsPage } from "./pages/records/roll-calls"
import { VisitPage } from "./pages/records/visit"
import { VisitsPage } from "./pages/records/visits"
import { CrewPage } from "./pages/sites/crew"
import { NewSitePage } from "./pages/sites/new-site"
import { OnSitePage } from "./pages/sites/on-site"
import { SitePage } from "./pages/sites/site"
import { SitesPage } from "./pages/sites/sites"
import { WardenLinksPage } from "./pages/sites/warden-links"
import { TodayPage } from "./pages/today/today"
import { type Share, useShares } from "./session/caller"
import { SignedIn } from "./session/signed-in"
import { PushButton } from "./ui/buttons"
import { Screen } from "./ui/layout"
import { Nothing, Notice } from "./ui/status"

function NoSuchPage(): ReactElement {
  return (
    <Screen title="No such page">
      <Nothing title="There is nothing here for you">
        The address may be mistyped, or belong to another role. <Link to="/">Go to Today</Link>
      </Nothing>
    </Screen>
  )
}

function Broken(): ReactElement {
  return (
    <main className="mx-auto max-w-lg p-4">
      <Notice
        tone="danger"
        action={<PushButton onClick={() => location.reload()}>Reload</PushButton>}
      >
        This page couldn't be shown. Reload it to carry on.
      </Notice>
    </main>
  )
}

function Only({ share }: { share: Share }): ReactElement {
  return useShares()[share] ? <Outlet /> : <NoSuchPage />
}

const pages = (byPath: Record<string, ComponentType>): RouteObject[] =>
  Object.entries(byPath).map(([path, Component]) => ({ path, Component }))

const only = (share: Share, byPath: Record<string, ComponentType>): RouteObject => ({
  element: <Only share={share} />,
  children: pages(byPath),
})

export const routes: RouteObject[] = [
  {
    Component: SignedIn,
    ErrorBoundary: Broken,
    children: [
      ...pages({
        "/": TodayPage,
        "/people": WorkersPage,
        "/people/:id": WorkerPage,
        "/records": VisitsPage,
        "/records/visits/:id": VisitPage,
        "*": NoSuchPage,
      }),
      only("sites", {
        "/people/cards": CardsPage,
        "/people/mail": MailPage,
        "/sites": SitesPage,
        "/sites/:id": SitePage,
        "/sites/:id/on-site": OnSitePage,
        "/sites/:id/crew": CrewPage,
        "/sites/:id/wardens": WardenLinksPage,
        "/records/roll-calls": RollCallsPage,
        "/records/roll-calls/:siteId/:id": RollCallPage,
        "/documents": DocumentsPage,
        "/documents/unsigned": UnsignedPage,
        "/documents/:id": DocumentPage,
      }),
      only("pay", {
        "/pay": DraftPage,
        "/pay/hours": PeriodsPage,
        "/pay/hours/:id": PeriodPage,
        "/pay/claims": ClaimsPage,
        "/pay/claims/:id": ClaimPage,
      }),
      only("company", {
        "/people/import": ImportPage,
        "/sites/new": NewSitePage,
        "/company": StaffPage,
        "/company/keys": KeysPage,
        "/company/retention": RetentionPage,
        "/company/access-log": AccessLogPage,
      }),
    ],
  },
]
