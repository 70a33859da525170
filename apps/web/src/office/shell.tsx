import clsx from "clsx"
import {
  Building2,
  ClipboardList,
  FileText,
  HardHat,
  type LucideIcon,
  MenuIcon,
  PoundSterling,
  Sun,
  Users,
} from "lucide-react"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { NavLink, Outlet, ScrollRestoration, useLocation } from "react-router"
import { api } from "./api/client"
import { type Share, useCaller, useShares } from "./session/caller"
import { saveSession, type Session, useSession } from "./session/store"
import { PushButton } from "./ui/buttons"
import { MenuControl } from "./ui/filters"
import { Muted } from "./ui/layout"
import { Logo } from "./ui/logo"
import { ROLE_NAMES } from "./wording"

const PAGES: { title: string; to: string; Icon: LucideIcon; share?: Share }[] = [
  { title: "Today", to: "/", Icon: Sun },
  { title: "People", to: "/people", Icon: Users },
  { title: "Sites", to: "/sites", Icon: HardHat, share: "sites" },
  { title: "Site records", to: "/records", Icon: ClipboardList },
  { title: "Documents", to: "/documents", Icon: FileText, share: "sites" },
  { title: "Pay", to: "/pay", Icon: PoundSterling, share: "pay" },
  { title: "Company", to: "/company", Icon: Building2, share: "company" },
]

const pageLinkLook = ({ isActive }: { isActive: boolean }): string =>
  clsx(
    "flex min-h-12 items-center gap-3 rounded-card px-3 font-semibold",
    isActive ? "bg-primary text-primary-foreground" : "hover:bg-muted",
  )

async function signOut({ accounts }: Session): Promise<void> {
  // With no connection the browser still forgets the tokens, and nobody else has them.
  saveSession(null)
  await Promise.allSettled(
    accounts.map(({ token }) => api.POST("/auth/staff/sign-out", { body: { token } })),
  )
}

function Account({ session }: { session: Session }): ReactElement {
  const { name, role } = useCaller()
  const companies = Object.fromEntries(
    session.accounts.map((account) => [account.companyId, account.companyName]),
  )
  return (
    <div className="mt-auto grid gap-3 border-t border-divider pt-4">
      {session.accounts.length > 1 && (
        <MenuControl
          label="Working for"
          options={companies}
          value={session.companyId}
          onChange={(companyId) => saveSession({ ...session, companyId })}
        />
      )}
      <p className="min-w-0 font-semibold">
        {name}
        <Muted>{ROLE_NAMES[role]}</Muted>
      </p>
      <PushButton onClick={() => signOut(session)}>Sign out</PushButton>
    </div>
  )
}

export function Shell(): ReactElement {
  const { companyName } = useCaller()
  const session = useSession()
  const shares = useShares()
  const { pathname } = useLocation()
  const [isMenuOpen, setMenuOpen] = useState(false)
  const main = useRef<HTMLElement>(null)
  // As after a page load, the keyboard and a screen reader start from the new content.
  useEffect(() => main.current?.focus({ preventScroll: true }), [pathname])
  return (
    <div className="lg:flex">
      <header className="flex shrink-0 flex-col gap-4 border-b border-divider px-4 py-2 lg:sticky lg:top-0 lg:h-screen lg:w-60 lg:overflow-y-auto lg:border-r lg:border-b-0 lg:py-6 print:hidden">
        <div className="flex items-center gap-3">
          <Logo size={36} />
          <p className="min-w-0 grow leading-tight font-bold">{companyName}</p>
          <div className="lg:hidden">
            <PushButton aria-expanded={isMenuOpen} onClick={() => setMenuOpen(!isMenuOpen)}>
              <MenuIcon size={18} />
              Menu
            </PushButton>
          </div>
        </div>
        <div
          className={clsx(
            "grow flex-col gap-4 pb-2 lg:flex lg:pb-0",
            isMenuOpen ? "flex" : "hidden",
          )}
        >
          <nav aria-label="Office" className="flex flex-col gap-1">
            {PAGES.filter(({ share }) => !share || shares[share]).map(({ title, to, Icon }) => (
              <NavLink key={to} to={to} className={pageLinkLook} onClick={() => setMenuOpen(false)}>
                <Icon size={20} />
                {title}
              </NavLink>
            ))}
          </nav>
          {session && <Account session={session} />}
        </div>
      </header>
      <main
        ref={main}
        tabIndex={-1}
        className="mx-auto w-full max-w-6xl min-w-0 px-4 pt-6 pb-24 lg:px-8 print:p-0"
      >
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  )
}
