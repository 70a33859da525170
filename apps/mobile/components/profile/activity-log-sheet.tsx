import type { ReactElement } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import { shareDecisionLog } from "@/services/profile/share-decision-log"

export function ActivityLogSheet({ onClose }: { onClose: () => void }): ReactElement {
  const account = useAccount()
  const sharing = useTask()
  const footer = (
    <ActionButton
      label={t("Share the log")}
      glyph="share"
      disabled={sharing.busy}
      onPress={() => sharing.run(() => shareDecisionLog(account))}
    />
  )
  return (
    <Sheet title={t("Activity log")} onClose={onClose} footer={footer}>
      {sharing.error && <Notice tone="danger" title={sharing.error} />}
      <AppText>
        {t(
          "This phone notes when it sends your work, and why it did or didn't sign you out. If something went wrong, the log can show why.",
        )}
      </AppText>
      <AppText tone="muted">
        {t(
          "It holds times, but no positions, names or codes. It leaves this phone only if you share it.",
        )}
      </AppText>
    </Sheet>
  )
}
