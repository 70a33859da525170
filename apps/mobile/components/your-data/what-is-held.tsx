import { RETENTION_KINDS, type RetentionKind } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { NotLoadedRow } from "@/components/records/load-states"
import { AppText } from "@/components/ui/app-text"
import { Row, RowGroup } from "@/components/ui/row"
import { useRetention } from "@/hooks/use-own-data"

const DAYS_PER_YEAR = 365

const KINDS: Record<RetentionKind, string> = {
  positions: "Your location at check-in and check-out",
  attendance: "Check-ins, declarations and roll calls",
  visitors: "Visitors' names",
  pay: "Settled hours and expense claims",
  accessLog: "Who looked at your data",
}

function periodInWords(days: number | null): string {
  if (days === null) return "No limit has been set."
  const years = days / DAYS_PER_YEAR
  if (years === 1) return "Deleted after 1 year."
  return Number.isInteger(years) ? `Deleted after ${years} years.` : `Deleted after ${days} days.`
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
      <Topic title="What is held">
        Your name, e-mail address and trade. Your check-ins, signatures, certifications, hours,
        expense claims and receipts.
      </Topic>
      <Topic title="Who sees it">
        Only you and your employer. Its owners see everything. Site managers see your certifications
        and your records for their sites, but no pay. Payroll sees your times, hours and claims.
        Fire wardens see your name and trade, and when you came and went. There are no ads and no
        trackers.
      </Topic>
      <Topic title="Your location">
        It is read only at check-in and check-out, which includes when your phone notices that you
        have left the site. You are not tracked in between.
      </Topic>
      <RowGroup caption="How long it is kept">
        {days ? (
          RETENTION_KINDS.map((kind) => (
            <Row key={kind} title={KINDS[kind]} detail={periodInWords(days[kind])} />
          ))
        ) : (
          <NotLoadedRow query={retention} />
        )}
        <Row title="Everything else" detail="Kept until your employer deletes your data." />
      </RowGroup>
      <Topic title="Your copy">
        The download is one ZIP file of all your records, photos and PDFs, with a page that you can
        read. It can be large, so use Wi-Fi if you can.
      </Topic>
    </>
  )
}
