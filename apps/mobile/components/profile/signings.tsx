import type { ReactElement } from "react"
import { stampedCopyRoute, stampProgress } from "@/components/documents/stamp"
import { NotLoadedRow } from "@/components/records/load-states"
import type { FullStateProps } from "@/components/ui/full-state"
import { Row, RowGroup } from "@/components/ui/row"
import { StatusTag } from "@/components/ui/status-tag"
import { useSigningHistory } from "@/hooks/use-signing-history"
import { formatInstant, t } from "@/lib/words"
import type { StackRoutes } from "@/navigation/routes"
import type { Signing } from "@/services/documents/signing"

const RECENT_COUNT = 3

export const nothingSigned = (): FullStateProps => ({
  glyph: "edit-3",
  title: t("Nothing signed yet"),
  sentence: t("Check-in declarations and documents appear here once you sign them."),
})

interface Opens {
  onOpen: (file: StackRoutes["File"]) => void
}

export function SigningRow({ signing, onOpen }: Opens & { signing: Signing }): ReactElement {
  const { title, signedAt, stampedCopyUrl, queued } = signing
  const isDocument = signing.kind === "document"
  const progress = isDocument || queued ? stampProgress(signing) : null
  return (
    <Row
      glyph={isDocument ? "file-text" : "shield"}
      title={title}
      detail={`${isDocument ? t("Version {{version}}", { version: signing.version }) : t("Declaration")} · ${formatInstant(signedAt)}`}
      trailing={progress && <StatusTag {...progress} />}
      onPress={
        isDocument && stampedCopyUrl
          ? () => onOpen(stampedCopyRoute(title, signing.version, stampedCopyUrl))
          : undefined
      }
    />
  )
}

export function RecentSignings({
  onOpen,
  onSeeAll,
}: Opens & { onSeeAll: () => void }): ReactElement {
  const { signings, query } = useSigningHistory()
  const { glyph, title, sentence } = nothingSigned()
  return (
    <RowGroup caption={t("Signing history")}>
      {signings.slice(0, RECENT_COUNT).map((signing) => (
        <SigningRow key={signing.id} signing={signing} onOpen={onOpen} />
      ))}
      {!query.data && <NotLoadedRow query={query} />}
      {query.data && signings.length === 0 && <Row glyph={glyph} title={title} detail={sentence} />}
      {signings.length > RECENT_COUNT && (
        <Row glyph="list" title={t("All signing history")} onPress={onSeeAll} />
      )}
    </RowGroup>
  )
}
