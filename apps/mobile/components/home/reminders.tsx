import { canAnswerPayPeriod, formatDate } from "@cwc/domain"
import type { ReactElement } from "react"
import { Row, RowGroup } from "@/components/ui/row"
import { useAssignments } from "@/hooks/use-assignments"
import { useCertifications } from "@/hooks/use-certifications"
import { useLocationAccess } from "@/hooks/use-location-access"
import { usePayPeriods } from "@/hooks/use-pay-periods"
import { countOf } from "@/lib/words"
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
        title={pending === undefined ? "Documents" : countOf(pending, "pending document")}
        detail={pending ? "Waiting for your signature" : null}
        onPress={() => navigation.navigate("Documents")}
      />
      {unanswered.length > 0 && (
        <Row
          glyph="clock"
          title="Hours to confirm"
          detail={countOf(unanswered.length, "pay period")}
          onPress={() => navigation.navigate("Pay")}
        />
      )}
      {dueCards.map(({ clientId, type, expiresOn, standing }) => (
        <Row
          key={clientId}
          glyph="award"
          title={standing === "expired" ? `Your ${type} has run out` : `Your ${type} expires soon`}
          detail={`Last valid day: ${formatDate(expiresOn)}`}
          onPress={() => navigation.navigate("Profile")}
        />
      ))}
      {shortfall && (
        <Row
          glyph="map-pin"
          title="Set up location"
          detail={shortfall.cause}
          onPress={() => navigation.navigate("LocationPrompt")}
        />
      )}
    </RowGroup>
  )
}
