import { type CheckOutMethod } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { rollCallWords, type StatusWords } from "@/components/roll-call/status-words"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { TINT } from "@/components/ui/tone"
import { useAnnouncement } from "@/hooks/use-announcement"
import { useNow } from "@/hooks/use-now"
import { classes } from "@/lib/classes"
import { formatElapsed, formatRecent, t } from "@/lib/words"
import type { Visit } from "@/services/attendance/visit"

interface Status extends StatusWords {
  headline: string
  place?: string
}

interface StatusCardProps {
  visit: Visit | null | undefined
  /** When the server last said where the worker is. */
  heardAt: number
}

const ENDINGS: Record<CheckOutMethod, (siteName: string, time: string) => string> = {
  manual: (siteName, time) => t("Checked out of {{siteName}}, {{time}}", { siteName, time }),
  auto_geofence: (siteName, time) =>
    t("Signed out automatically from {{siteName}}, {{time}}", { siteName, time }),
  admin: (siteName, time) =>
    t("Your employer checked you out of {{siteName}}, {{time}}", { siteName, time }),
}

function statusOf({ visit, heardAt }: StatusCardProps, now: number): Status {
  if (visit === undefined) {
    return {
      tone: "neutral",
      headline: t("Checking…"),
      glyph: "loader",
      note: t("This phone hasn't heard from the server yet."),
    }
  }
  if (visit === null) {
    return {
      tone: "neutral",
      headline: t("Not on site"),
      glyph: "maximize",
      note: t("Scan the gate code to check in."),
    }
  }
  const { siteName, checkInAt, checkOutAt, checkOutMethod, reported } = visit
  if (checkOutAt === null) {
    const place = t("at {{siteName}} since {{time}}", {
      siteName,
      time: formatRecent(checkInAt, now),
    })
    return { headline: t("On site"), place, ...rollCallWords(visit, heardAt, now) }
  }
  const ending = ENDINGS[checkOutMethod ?? "manual"](siteName, formatRecent(checkOutAt, now))
  return reported
    ? {
        tone: "neutral",
        headline: t("Not on site"),
        glyph: "log-out",
        note: t("{{ending}}, after {{duration}}.", {
          ending,
          duration: formatElapsed(checkInAt, checkOutAt),
        }),
      }
    : {
        tone: "warning",
        headline: t("Not on site"),
        glyph: "cloud-off",
        note: t("{{ending}}. The site hasn't been told yet.", { ending }),
      }
}

/** Big enough to hold up to the person on the gate. */
export function StatusCard(props: StatusCardProps): ReactElement {
  const { tone, headline, place, glyph, note, advice } = statusOf(props, useNow())
  useAnnouncement(`${headline}. ${note}`)
  return (
    <View
      accessible
      role="status"
      testID="site-status"
      className={classes("gap-4 rounded-card p-5", TINT[tone])}
    >
      <View>
        <AppText look="hero">{`${headline} `}</AppText>
        {place ? (
          <AppText look="heading" className="font-medium">
            {place}
          </AppText>
        ) : null}
      </View>
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Glyph name={glyph} tone={tone} />
        </View>
        <AppText look={tone === "neutral" ? "body" : "strong"} tone={tone} className="flex-1">
          {note}
        </AppText>
      </View>
      {advice ? <AppText look="secondary">{advice}</AppText> : null}
    </View>
  )
}
