import type { ComplianceStatus, Worker } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import type { StatusTagProps } from "@/components/ui/status-tag"
import { TINT } from "@/components/ui/tone"
import { useAnnouncement } from "@/hooks/use-announcement"
import { useCompliance } from "@/hooks/use-certifications"
import { classes } from "@/lib/classes"
import { t } from "@/lib/words"

const badges = (): Record<ComplianceStatus, Required<StatusTagProps>> => ({
  compliant: { label: t("Compliant"), tone: "success", glyph: "check-circle" },
  expiring: { label: t("Expiring"), tone: "warning", glyph: "clock" },
  noncompliant: { label: t("Non-compliant"), tone: "danger", glyph: "alert-octagon" },
})

const allInOrder = (): string => t("No card is missing or expiring, and no site RAMS is unsigned.")

function initialsOf(fullName: string): string {
  const letters = fullName.split(" ").flatMap((word) => [...word].slice(0, 1))
  return [letters[0], ...letters.slice(1).slice(-1)].join("").toUpperCase()
}

export function Identity({ me }: { me: Worker }): ReactElement {
  const { status, reasons } = useCompliance(me)
  const { label, tone, glyph } = badges()[status]
  useAnnouncement(label)
  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap items-center gap-4">
        <View aria-hidden className="size-16 items-center justify-center rounded-full bg-muted">
          <AppText look="title" allowFontScaling={false} className="web:text-[24px]">
            {initialsOf(me.fullName)}
          </AppText>
        </View>
        <View className="shrink grow basis-[12rem]">
          <AppText role="heading" aria-level={2} look="heading">
            {me.fullName}
          </AppText>
          <AppText look="secondary" tone="muted">
            {me.trade}
          </AppText>
          <AppText look="secondary" tone="muted">
            {me.employerName}
          </AppText>
        </View>
      </View>
      <View
        role="status"
        testID="compliance"
        className={classes("gap-1 rounded-card px-4 py-3", TINT[tone])}
      >
        <View className="flex-row items-center gap-2">
          <Glyph name={glyph} tone={tone} />
          <AppText look="heading" tone={tone} className="shrink">
            {label}
          </AppText>
        </View>
        {(reasons.length > 0 ? reasons : [allInOrder()]).map((reason) => (
          <AppText key={reason} look="secondary">
            {reason}
          </AppText>
        ))}
      </View>
    </View>
  )
}
