import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { Page, PageScroll } from "@/components/ui/page"
import { t } from "@/lib/words"

export function TroubleScreen({
  title,
  onRetry,
}: {
  title: string
  onRetry: () => void
}): ReactElement {
  return (
    <Page footer={<ActionButton label={t("Try again")} onPress={onRetry} />}>
      <PageScroll>
        <FullState
          glyph="alert-triangle"
          tone="warning"
          title={title}
          sentence={t(
            "What you have saved is safe. If this keeps happening, sign in at the site office.",
          )}
        />
      </PageScroll>
    </Page>
  )
}
