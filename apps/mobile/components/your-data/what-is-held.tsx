import { RETENTION_KINDS, type RetentionKind } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { NotLoadedRow } from "@/components/records/load-states"
import { AppText } from "@/components/ui/app-text"
import { Row, RowGroup } from "@/components/ui/row"
import { useRetention } from "@/hooks/use-own-data"
import { t } from "@/lib/words"

const DAYS_PER_YEAR = 365

const kinds = (): Record<RetentionKind, string> => ({
  positions: t("Your location at check-in and check-out"),
  attendance: t("Check-ins, declarations and roll calls"),
  visitors: t("Visitors' names"),
  pay: t("Settled hours and expense claims"),
  accessLog: t("Who looked at your data"),
})

function periodInWords(days: number | null): string {
  if (days === null) return t("No limit has been set.")
  const years = days / DAYS_PER_YEAR

  return Number.isInteger(years)
    ? t("Deleted after {{count}} years.", { count: years })
    : t("Deleted after {{count}} days.", { count: days })
}

function Topic({ title, children }: { title: string; children: string }): ReactElement {
  return (
    <View className="gap-1">
      <AppText role="heading" aria-level={2} look="strong">
        {title}
      </AppText>
      <AppText tone="muted">{children}</AppText>
    </View>
  )
}

export function WhatIsHeld(): ReactElement {
  const retention = useRetention()
  const { data: days } = retention
  return (
    <>
      <Topic title={t("What is held")}>
        {t(
          "Your name, e-mail address and trade. Your check-ins, signatures, certifications, hours, expense claims and receipts.",
        )}
      </Topic>
      <Topic title={t("Who sees it")}>
        {t(
          "Only you and your employer. Its owners see everything. Site managers see your certifications and your records for their sites, but no pay. Payroll sees your times, hours and claims. Fire wardens see your name and trade, and when you came and went. If a colleague has the same name and trade, wardens also see up to four characters of your e-mail address. There are no ads and no trackers.",
        )}
      </Topic>
      <Topic title={t("Your location")}>
        {t(
          "It is read only at check-in and check-out, which includes when your phone notices that you have left the site. You are not tracked in between.",
        )}
      </Topic>
      <RowGroup caption={t("How long it is kept")}>
        {days ? (
          RETENTION_KINDS.map((kind) => (
            <Row key={kind} title={kinds()[kind]} detail={periodInWords(days[kind])} />
          ))
        ) : (
          <NotLoadedRow query={retention} />
        )}
        <Row
          title={t("Everything else")}
          detail={t("Kept until your employer deletes your data.")}
        />
      </RowGroup>
      <Topic title={t("Your copy")}>
        {t(
          "The download is one ZIP file of all your records, photos and PDFs, with a page that you can read. It can be large, so use Wi-Fi if you can.",
        )}
      </Topic>
    </>
  )
}
