import { formatDate } from "@cwc/domain"
import type { ReactElement } from "react"
import { NotLoadedRow } from "@/components/records/load-states"
import { WAITING_TO_SEND } from "@/components/sync/wording"
import { Row, RowGroup } from "@/components/ui/row"
import { StatusTag, type StatusTagProps } from "@/components/ui/status-tag"
import { useCertifications } from "@/hooks/use-certifications"
import type { HeldCard } from "@/services/profile/cards"

const TAGS: Record<HeldCard["standing"], StatusTagProps> = {
  valid: { label: "Valid", tone: "success" },
  expiring: { label: "Renew soon", tone: "warning" },
  expired: { label: "Expired", tone: "danger" },
  replaced: { label: "Replaced", tone: "neutral" },
}

export function Certifications({ onOpen }: { onOpen: (clientId: string) => void }): ReactElement {
  const { cards, query } = useCertifications()
  return (
    <RowGroup caption="Certifications">
      {cards.map(({ clientId, type, number, expiresOn, verified, standing, queued }) => (
        <Row
          key={clientId}
          title={type}
          detail={`No. ${number}${verified ? " · Verified" : ""}\nExpiry ${formatDate(expiresOn)}`}
          trailing={<StatusTag {...(queued ? WAITING_TO_SEND : TAGS[standing])} />}
          onPress={() => onOpen(clientId)}
        />
      ))}
      {!query.data && <NotLoadedRow query={query} />}
      {query.data !== undefined && cards.length === 0 && (
        <Row
          glyph="credit-card"
          title="No certifications yet"
          detail="Add your CSCS card and any other tickets."
        />
      )}
    </RowGroup>
  )
}
