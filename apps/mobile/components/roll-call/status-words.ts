import type { GlyphName } from "@/components/ui/glyph"
import type { StatusTone } from "@/components/ui/tone"
import { formatRecent, t } from "@/lib/words"
import { rollCallStanding, type Visit } from "@/services/attendance/visit"

export interface StatusWords {
  tone: StatusTone
  glyph: GlyphName
  note: string
  advice?: string
}

/** What every screen says of an open visit and the fire roll call. */
export function rollCallWords(visit: Visit, heardAt: number, now: number): StatusWords {
  switch (rollCallStanding(visit, heardAt, now)) {
    case "unsent":
      return {
        tone: "warning",
        glyph: "cloud-off",
        note: t("Saved on this phone, not on the fire roll call yet"),
        advice: t("Keep the app open until this turns green."),
      }
    case "unconfirmed":
      return {
        tone: "warning",
        glyph: "clock",
        note: t("Fire roll call last confirmed {{time}}", { time: formatRecent(heardAt, now) }),
        advice: t("That may have changed since. This phone checks again when it has signal."),
      }
    case "confirmed":
      return {
        tone: "success",
        glyph: "check-circle",
        note: t("On the fire roll call"),
        advice:
          visit.checkInSource === "entered"
            ? t("Someone else signed you in. Scan the gate code to sign your declaration.")
            : undefined,
      }
  }
}
