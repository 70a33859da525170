import { canAnswerPayPeriod } from "@cwc/domain"
import type { ReactElement } from "react"
import { Row, RowGroup } from "@/components/ui/row"
import { useAssignments } from "@/hooks/use-assignments"
import { useCertifications } from "@/hooks/use-certifications"
import { useLocationAccess } from "@/hooks/use-location-access"
import { usePayPeriods } from "@/hooks/use-pay-periods"
import { formatDate, t } from "@/lib/words"
import type { TabProps } from "@/navigation/routes"
import { locationShortfall } from "@/services/attendance/location-shortfall"

/** What is waiting for the worker, each a tap from where it is dealt with. */
export function Reminders({ navigation }: Pick<TabProps<"Home">, "navigation">): ReactElement {
  const pending = useAssignments()?.filter(({ state }) => state === "pending").length
  const unanswered = usePayPeriods().periods.filter(({ state }) => canAnswerPayPeriod(state))
  const dueCards = useCertifications().cards.filter(
    ({ standing }) => standing === "expiring" || standing === "expired",
  )
  const access = useLocationAccess()
  const shortfall = access && locationShortfall(access)
  return (
    <RowGroup>
      <Row
        glyph="file-text"
        title={
          pending === undefined
            ? t("Documents")
            : t("{{count}} pending documents", { count: pending })
        }
        detail={pending ? t("Waiting for your signature") : null}
        onPress={() => navigation.navigate("Documents")}
      />
      {unanswered.length > 0 && (
        <Row
          glyph="clock"
          title={t("Hours to confirm")}
          detail={t("{{count}} pay periods", { count: unanswered.length })}
          onPress={() => navigation.navigate("Pay")}
        />
      )}
      {dueCards.map(({ clientId, type, expiresOn, standing }) => (
        <Row
          key={clientId}
          glyph="award"
          title={
            standing === "expired"
              ? t("Your {{type}} has run out", { type })
              : t("Your {{type}} expires soon", { type })
          }
          detail={t("Last valid day: {{date}}", { date: formatDate(expiresOn) })}
          onPress={() => navigation.navigate("Profile")}
        />
      ))}
      {shortfall && (
        <Row
          glyph="map-pin"
          title={t("Set up location")}
          detail={shortfall.cause}
          onPress={() => navigation.navigate("LocationPrompt")}
        />
      )}
    </RowGroup>
  )
}
