import type { StatusTagProps } from "@/components/ui/status-tag"
import { t } from "@/lib/words"

export const waitingToSend = (): StatusTagProps => ({
  label: t("Waiting to send"),
  tone: "warning",
  glyph: "upload-cloud",
})

export const queuedSentence = (): string =>
  t("Saved on this phone. It sends by itself when there is signal.")
