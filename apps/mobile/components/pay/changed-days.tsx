import { type PayPeriod } from "@cwc/domain"
import type { ReactElement } from "react"
import { AppText } from "@/components/ui/app-text"
import { Row, RowGroup } from "@/components/ui/row"
import { formatDate, t } from "@/lib/words"
import { changesSinceAnswer } from "@/services/pay/hours"
import { beforeAndAfter } from "./wording"

/** What the office has changed, for a worker who is about to be asked to confirm. */
export function ChangedDays({ period }: { period: PayPeriod }): ReactElement | null {
  const days = changesSinceAnswer(period)
  if (days.length === 0) return null
  return (
    <RowGroup caption={t("Changed by your employer")}>
      {days.map((day) => (
        <Row
          key={day.date}
          title={formatDate(day.date, "EEE d MMM")}
          trailing={
            <AppText look="strong" className="shrink">
              {beforeAndAfter(day)}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  )
}
