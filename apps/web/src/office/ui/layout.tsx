import clsx from "clsx"
import { ChevronLeft } from "lucide-react"
import type { ReactElement, ReactNode } from "react"
import { Link, NavLink } from "react-router"

export function Row({ children }: { children: ReactNode }): ReactElement {
  return <div className="flex flex-wrap items-center gap-2 empty:hidden">{children}</div>
}

export function Muted({ children }: { children: ReactNode }): ReactElement {
  return (
    <span className="block max-w-prose text-sm font-normal text-muted-foreground">{children}</span>
  )
}

/** Someone's own words, with their line breaks. */
export function Prose({ children, lang }: { children: ReactNode; lang?: string }): ReactElement {
  return (
    <p lang={lang} className="max-w-prose whitespace-pre-wrap">
      {children}
    </p>
  )
}

interface HeadedProps {
  title: string
  about?: ReactNode
  actions?: ReactNode
  children?: ReactNode
}

interface ScreenProps extends HeadedProps {
  parent?: { title: string; to: string }
  /** Each tab's address, by its title. A role that lacks one gives false. */
  tabs?: Record<string, string | false>
}

const tabLook = ({ isActive }: { isActive: boolean }): string =>
  clsx(
    "flex min-h-12 grow items-center justify-center rounded-full px-2 sm:px-4 text-sm font-semibold md:pointer-fine:min-h-10",
    isActive && "bg-primary text-primary-foreground",
  )

export function Screen({
  title,
  about,
  actions,
  parent,
  tabs = {},
  children,
}: ScreenProps): ReactElement {
  const links = Object.entries(tabs).flatMap(([name, to]) =>
    to
      ? [
          <NavLink key={name} to={to} end className={tabLook}>
            {name}
          </NavLink>,
        ]
      : [],
  )
  return (
    <div className="flex flex-col gap-6">
      <title>{`${title} · Office`}</title>
      <header className="flex flex-wrap items-end justify-between gap-4 print:hidden">
        <div className="min-w-0">
          {parent && (
            <Link
              to={parent.to}
              className="-mt-3 -ml-1 inline-flex min-h-12 items-center text-sm text-muted-foreground hover:underline"
            >
              <ChevronLeft size={18} />
              {parent.title}
            </Link>
          )}
          <h1 className="text-2xl font-bold tracking-tight md:text-3xl">{title}</h1>
          {about && <div className="mt-1 text-muted-foreground">{about}</div>}
        </div>
        <Row>{actions}</Row>
      </header>
      {links.length > 1 && (
        <nav
          aria-label={title}
          className="flex flex-wrap rounded-[28px] bg-muted p-1 sm:self-start print:hidden"
        >
          {links}
        </nav>
      )}
      {children}
    </div>
  )
}

export function Section({ title, about, actions, children }: HeadedProps): ReactElement {
  return (
    <section aria-label={title} className="mt-2 flex min-w-0 flex-col gap-3">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div className="min-w-0">
          <h2 className="text-lg font-bold">{title}</h2>
          {about && <Muted>{about}</Muted>}
        </div>
        <Row>{actions}</Row>
      </div>
      {children}
    </section>
  )
}

export const PANEL = "rounded-card border border-divider bg-card px-4"

/** Labelled values. Those that are missing are left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className={clsx(PANEL, "divide-y divide-divider")}>
      {Object.entries(facts)
        .filter(([, fact]) => fact)
        .map(([term, fact]) => (
          <div key={term} className="items-baseline gap-4 py-3 md:flex">
            <dt className="shrink-0 text-sm text-muted-foreground md:w-40">{term}</dt>
            <dd className="min-w-0">{fact}</dd>
          </div>
        ))}
    </dl>
  )
}
