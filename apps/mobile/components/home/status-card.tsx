import { formatElapsed, formatRecent } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { KEEP_APP_OPEN, NOT_REPORTED, REPORTED } from "@/components/sync/wording"
import { AppText } from "@/components/ui/app-text"
import { Glyph, type GlyphName } from "@/components/ui/glyph"
import { type StatusTone, TINT } from "@/components/ui/tone"
import { useAnnouncement } from "@/hooks/use-announcement"
import { useNow } from "@/hooks/use-now"
import { classes } from "@/lib/classes"
import type { Visit } from "@/services/attendance/visit"

interface Status {
  tone: StatusTone
  headline: string
  place?: string
  glyph: GlyphName
  note: string
  advice?: string
}

const ENDINGS = {
  manual: "Checked out of",
  auto_geofence: "Signed out automatically from",
  admin: "Your employer checked you out of",
}

function statusOf(visit: Visit | null | undefined, now: number): Status {
  if (visit === undefined) {
    return {
      tone: "neutral",
      headline: "Checking…",
      glyph: "loader",
      note: "This phone hasn't heard from the server yet.",
    }
  }
  if (visit === null) {
    return {
      tone: "neutral",
      headline: "Not on site",
      glyph: "maximize",
      note: "Scan the gate code to check in.",
    }
  }
  const { siteName, checkInAt, checkOutAt, checkOutMethod, reported } = visit
  if (checkOutAt === null) {
    const onSite = {
      headline: "On site",
      place: `at ${siteName} since ${formatRecent(checkInAt, now)}`,
    }
    return reported
      ? { ...onSite, tone: "success", glyph: "check-circle", note: REPORTED }
      : {
          ...onSite,
          tone: "warning",
          glyph: "cloud-off",
          note: NOT_REPORTED,
          advice: KEEP_APP_OPEN,
        }
  }
  const ending = `${ENDINGS[checkOutMethod ?? "manual"]} ${siteName}, ${formatRecent(checkOutAt, now)}`
  return reported
    ? {
        tone: "neutral",
        headline: "Not on site",
        glyph: "log-out",
        note: `${ending}, after ${formatElapsed(checkInAt, checkOutAt)}.`,
      }
    : {
        tone: "warning",
        headline: "Not on site",
        glyph: "cloud-off",
        note: `${ending}. The site hasn't been told yet.`,
      }
}

/** Big enough to hold up to the person on the gate. */
export function StatusCard({ visit }: { visit: Visit | null | undefined }): ReactElement {
  const { tone, headline, place, glyph, note, advice } = statusOf(visit, useNow())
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
