import { canAnswerPayPeriod, type PayPeriod } from "@cwc/domain"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { View } from "react-native"
import { ChangedDays } from "@/components/pay/changed-days"
import { ConfirmHoursDialog } from "@/components/pay/confirm-hours-dialog"
import { Remark, Summary } from "@/components/pay/summary"
import { Timeline } from "@/components/pay/timeline"
import { hoursWorked, tagOf } from "@/components/pay/wording"
import { NotLoaded, SavedCopyLine } from "@/components/records/load-states"
import { queuedSentence } from "@/components/sync/wording"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Row, RowGroup } from "@/components/ui/row"
import { usePayPeriods } from "@/hooks/use-pay-periods"
import { formatDate, retell, t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { forgetReasonIfDone, keptReason } from "@/services/pay/dispute-reason"
import { datesOf, seenHoursOf } from "@/services/pay/hours"
import { DETAIL_REFRESH_MS } from "@/services/pay/refresh"

export function PeriodScreen({ navigation, route }: ScreenProps<"Period">): ReactElement {
  const { periods, query } = usePayPeriods(DETAIL_REFRESH_MS)
  const period = periods.find(({ id }) => id === route.params.periodId)
  const [confirming, setConfirming] = useState<PayPeriod | null>(null)
  const stepsOnServer = period && !period.queued ? period.history.length : 0
  const tidyReason = useEffectEvent(() => period && forgetReasonIfDone(period).catch(() => {}))
  useEffect(() => {
    if (stepsOnServer > 0) void tidyReason()
  }, [stepsOnServer])

  if (!period) {
    return (
      <Page title={t("Hours")} onBack={navigation.goBack}>
        <NotLoaded query={query} />
      </Page>
    )
  }

  const { refusedAnswer } = period
  const earlierReason = refusedAnswer?.kind === "disputeHours" ? refusedAnswer.payload.reason : ""
  const dispute = async (): Promise<void> =>
    navigation.navigate("Dispute", {
      seen: seenHoursOf(period),
      earlierReason: (await keptReason(period)) ?? earlierReason,
    })
  const footer = canAnswerPayPeriod(period.state) && (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        label={t("Dispute")}
        weight="secondary"
        className="grow"
        onPress={() => void dispute()}
      />
      <ActionButton
        label={t("Confirm")}
        className="grow-[3]"
        onPress={() => setConfirming(period)}
      />
    </View>
  )

  return (
    <Page title={t("Hours")} subtitle={datesOf(period)} onBack={navigation.goBack} footer={footer}>
      <PageScroll>
        {refusedAnswer && (
          <Notice
            tone="danger"
            title={
              earlierReason
                ? t("Your dispute was not accepted")
                : t("Your confirmation was not accepted")
            }
            detail={retell(refusedAnswer.lastError)}
          />
        )}
        <Summary
          figure={hoursWorked(period.totalHours)}
          tag={tagOf(period)}
          sentence={period.queued ? queuedSentence() : undefined}
        />
        {!period.queued && <SavedCopyLine query={query} />}
        <ChangedDays period={period} />
        <Remark caption={t("What you wrote")} text={earlierReason} />
        <Remark caption={t("Your dispute")} text={period.disputeReason} />
        <Remark caption={t("Employer's note")} text={period.adminNote} />
        <RowGroup caption={t("Days")}>
          {period.entries.length === 0 && <Row title={t("No hours were logged")} />}
          {period.entries.map(({ date, siteName, hours }, index) => (
            <Row
              key={index}
              title={formatDate(date, "EEE d MMM")}
              detail={siteName}
              trailing={<AppText look="strong">{hoursWorked(hours)}</AppText>}
            />
          ))}
        </RowGroup>
        <Timeline history={period.history} />
      </PageScroll>
      {confirming && <ConfirmHoursDialog period={confirming} onClose={() => setConfirming(null)} />}
    </Page>
  )
}
