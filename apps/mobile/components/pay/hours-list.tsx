import type { ReactElement } from "react"
import { RecordList } from "@/components/records/record-list"
import { Row } from "@/components/ui/row"
import { StatusTag } from "@/components/ui/status-tag"
import { usePayPeriods } from "@/hooks/use-pay-periods"
import { t } from "@/lib/words"
import { datesOf } from "@/services/pay/hours"
import { hoursWorked, tagOf } from "./wording"

export function HoursList({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const { periods, query, older } = usePayPeriods()
  return (
    <RecordList
      query={query}
      older={older}
      sections={[{ data: periods }]}
      empty={{
        glyph: "clock",
        title: t("No hours yet"),
        sentence: t("When your employer logs your hours, you can check them here."),
      }}
      renderRow={(period) => (
        <Row
          title={datesOf(period)}
          detail={`${hoursWorked(period.totalHours)}${period.refusedAnswer ? `. ${t("Your answer was not accepted.")}` : ""}`}
          trailing={<StatusTag {...tagOf(period)} />}
          onPress={() => onOpen(period.id)}
        />
      )}
    />
  )
}
