import { formatInstant, formatRecent } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import type { Moment } from "../hooks/use-phone"

export function Footer({
  state,
  view,
  now,
  children,
}: Moment & { children?: ReactNode }): ReactElement {
  const { list, shared } = state
  const { running } = view
  return (
    <footer className="flex flex-col gap-3 py-6">
      {children}
      <div className="text-sm text-muted-foreground">
        {running && (
          <p>{`Started at ${formatRecent(running.startedAt, now)} by ${running.startedBy}.`}</p>
        )}
        {running &&
          shared.others.map(({ name, silentSince }, at) => (
            <p key={at}>
              {silentSince
                ? `${name} was last heard at ${formatRecent(silentSince, now)}.`
                : `${name} is in touch.`}
            </p>
          ))}
        {list?.site.assemblyPoint && <p>{`Assembly point: ${list.site.assemblyPoint}`}</p>}
        <p>Anyone who neither scanned nor was signed in is not counted.</p>
        {list && now < Date.parse(list.link.expiresAt) && (
          <p>{`This link works until ${formatInstant(list.link.expiresAt)}.`}</p>
        )}
      </div>
    </footer>
  )
}
