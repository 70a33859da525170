import { canAnswerPayPeriod, formatDate, type PayPeriod } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { ConfirmHoursDialog } from "@/components/pay/confirm-hours-dialog"
import { Remark, Summary } from "@/components/pay/summary"
import { Timeline } from "@/components/pay/timeline"
import { tagOf } from "@/components/pay/wording"
import { NotLoaded, SavedCopyLine } from "@/components/records/load-states"
import { QUEUED_SENTENCE } from "@/components/sync/wording"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import { usePayPeriods } from "@/hooks/use-pay-periods"
import { countOf } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { datesOf, seenHoursOf } from "@/services/pay/hours"
import { DETAIL_REFRESH_MS } from "@/services/pay/refresh"

export function PeriodScreen({ navigation, route }: ScreenProps<"Period">): ReactElement {
  const { periods, query } = usePayPeriods(DETAIL_REFRESH_MS)
  const period = periods.find(({ id }) => id === route.params.periodId)
  const [confirming, setConfirming] = useState<PayPeriod | null>(null)
  if (!period) {
    return (
      <Page title="Hours" onBack={navigation.goBack}>
        <NotLoaded query={query} />
      </Page>
    )
  }

  const { refusedAnswer } = period
  const earlierReason = refusedAnswer?.kind === "disputeHours" ? refusedAnswer.payload.reason : ""
  const footer = canAnswerPayPeriod(period.state) && (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        label="Dispute"
        weight="secondary"
        className="grow"
        onPress={() => navigation.navigate("Dispute", { seen: seenHoursOf(period), earlierReason })}
      />
      <ActionButton label="Confirm" className="grow-[3]" onPress={() => setConfirming(period)} />
    </View>
  )

  return (
    <Page title="Hours" subtitle={datesOf(period)} onBack={navigation.goBack} footer={footer}>
      <PageScroll>
        {refusedAnswer && (
          <Notice
            tone="danger"
            title={`Your ${earlierReason ? "dispute" : "confirmation"} was not accepted`}
            detail={refusedAnswer.lastError}
          />
        )}
        <Summary
          figure={countOf(period.totalHours, "hour")}
          tag={tagOf(period)}
          sentence={period.queued ? QUEUED_SENTENCE : undefined}
        />
        {!period.queued && <SavedCopyLine query={query} />}
        <Remark caption="Your dispute" text={period.disputeReason} />
        <Remark caption="Employer's note" text={period.adminNote} />
        <RowGroup caption="Days">
          {period.entries.length === 0 && <Row title="No hours were logged" />}
          {period.entries.map(({ date, siteName, hours }, index) => (
            <Row
              key={index}
              title={formatDate(date, "EEE d MMM")}
              detail={siteName}
              trailing={<AppText look="strong">{countOf(hours, "hour")}</AppText>}
            />
          ))}
        </RowGroup>
        <Timeline history={period.history} />
      </PageScroll>
      {confirming && <ConfirmHoursDialog period={confirming} onClose={() => setConfirming(null)} />}
    </Page>
  )
}
