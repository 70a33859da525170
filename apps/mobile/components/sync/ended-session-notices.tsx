import { MINUTE_MS } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Notice } from "@/components/ui/notice"
import { useNow } from "@/hooks/use-now"
import { formatRecent, t } from "@/lib/words"
import type { EndedSession } from "@/services/session/ended-session"

function labelOf({ kind, siteName = "" }: EndedSession["unsent"][number]): string {
  const labels: Record<string, string> = {
    checkIn: t("Check in at {{siteName}}", { siteName }),
    checkOut: t("Check out of {{siteName}}", { siteName }),
    signDocument: t("A signed document"),
    confirmHours: t("An answer about your hours"),
    disputeHours: t("An answer about your hours"),
    submitClaim: t("An expense claim"),
    addCertification: t("A certification"),
  }
  return labels[kind] ?? t("A change to your profile")
}

/** The server doesn't say why it ended a sign-in, so this promises nothing about the next one. */
export function EndedSessionNotices({
  employerName,
  rollCall,
  unsent,
}: EndedSession): ReactElement {
  const now = useNow(MINUTE_MS)
  const employer = employerName ?? t("your employer")
  const list = unsent.map((action) => `${labelOf(action)}, ${formatRecent(action.createdAt, now)}`)
  return (
    <View className="gap-2">
      {rollCall === "not-on-it" && (
        <Notice
          tone="danger"
          title={t("You are not on the fire roll call")}
          detail={t("If you are on site, tell the site manager now.")}
        />
      )}
      {rollCall === "was-on-it" && (
        <Notice
          tone="warning"
          title={t("This phone can't confirm that you are on the fire roll call")}
          detail={t("Ask the site manager to check, and tell them when you leave.")}
        />
      )}
      {list.length > 0 && (
        <Notice
          tone="warning"
          glyph="upload-cloud"
          title={t("Not sent")}
          detail={list.join("\n")}
        />
      )}
      <Notice
        tone="warning"
        title={t("Please sign in again")}
        detail={
          list.length > 0
            ? t(
                "If you can't, your access may have ended, and then what is listed above can never be sent. Tell your site manager or {{employer}}.",
                { employer },
              )
            : t(
                "If you can't, your access may have ended. Ask your site manager or {{employer}}.",
                { employer },
              )
        }
      />
    </View>
  )
}
