import type { ReactElement } from "react"
import { NotLoadedRow } from "@/components/records/load-states"
import { waitingToSend } from "@/components/sync/wording"
import { Row, RowGroup } from "@/components/ui/row"
import { StatusTag, type StatusTagProps } from "@/components/ui/status-tag"
import { useCertifications } from "@/hooks/use-certifications"
import { formatDate, t } from "@/lib/words"
import type { HeldCard } from "@/services/profile/cards"

const tags = (): Record<HeldCard["standing"], StatusTagProps> => ({
  valid: { label: t("Valid"), tone: "success" },
  expiring: { label: t("Renew soon"), tone: "warning" },
  expired: { label: t("Expired"), tone: "danger" },
  replaced: { label: t("Replaced"), tone: "neutral" },
})

export function Certifications({ onOpen }: { onOpen: (clientId: string) => void }): ReactElement {
  const { cards, query } = useCertifications()
  return (
    <RowGroup caption={t("Certifications")}>
      {cards.map(({ clientId, type, number, expiresOn, verified, standing, queued }) => (
        <Row
          key={clientId}
          title={type}
          detail={`${t("No. {{number}}", { number })}${verified ? ` · ${t("Verified")}` : ""}\n${t("Expiry {{date}}", { date: formatDate(expiresOn) })}`}
          trailing={<StatusTag {...(queued ? waitingToSend() : tags()[standing])} />}
          onPress={() => onOpen(clientId)}
        />
      ))}
      {!query.data && <NotLoadedRow query={query} />}
      {query.data !== undefined && cards.length === 0 && (
        <Row
          glyph="credit-card"
          title={t("No certifications yet")}
          detail={t("Add your CSCS card and any other tickets.")}
        />
      )}
    </RowGroup>
  )
}
