import { waitingToSend } from "@/components/sync/wording"
import type { StatusTagProps } from "@/components/ui/status-tag"
import { t } from "@/lib/words"
import type { StackRoutes } from "@/navigation/routes"

const stamping = (): StatusTagProps => ({ label: t("Stamping…"), tone: "info", glyph: "clock" })

/** What a signed document is still waiting for. Null once its stamped copy exists. */
export function stampProgress(signed: {
  queued?: boolean
  stampedCopyUrl: string | null
}): StatusTagProps | null {
  if (signed.queued) return waitingToSend()
  return signed.stampedCopyUrl ? null : stamping()
}

export function stampedCopyRoute(title: string, version: number, url: string): StackRoutes["File"] {
  return {
    title,
    subtitle: t("Stamped copy of version {{version}}", { version }),
    file: { url, type: "application/pdf" },
    shareable: true,
  }
}
