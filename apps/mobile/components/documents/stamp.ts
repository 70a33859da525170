import { WAITING_TO_SEND } from "@/components/sync/wording"
import type { StatusTagProps } from "@/components/ui/status-tag"
import type { StackRoutes } from "@/navigation/routes"

const STAMPING: StatusTagProps = { label: "Stamping…", tone: "info", glyph: "clock" }

/** What a signed document is still waiting for. Null once its stamped copy exists. */
export function stampProgress(signed: {
  queued?: boolean
  stampedCopyUrl: string | null
}): StatusTagProps | null {
  if (signed.queued) return WAITING_TO_SEND
  return signed.stampedCopyUrl ? null : STAMPING
}

export function stampedCopyRoute(title: string, version: number, url: string): StackRoutes["File"] {
  return {
    title,
    subtitle: `Stamped copy of version ${version}`,
    file: { url, type: "application/pdf" },
    shareable: true,
  }
}
