import { type Assignment } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { Row, RowGroup } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { StatusTag } from "@/components/ui/status-tag"
import { formatInstant, t } from "@/lib/words"
import { stampProgress } from "./stamp"

interface EarlierVersionsProps {
  assignment: Assignment
  onOpenCopy: (version: number, url: string) => void
}

export function EarlierVersions({
  assignment,
  onOpenCopy,
}: EarlierVersionsProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false)
  const copies = assignment.signedCopies.filter(
    (copy) => copy.documentVersion < assignment.document.version,
  )
  if (copies.length === 0) return null

  function open(version: number, url: string): void {
    setIsOpen(false)
    onOpenCopy(version, url)
  }

  return (
    <>
      <ActionButton
        label={t("Earlier versions")}
        glyph="archive"
        weight="quiet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("Versions you signed")} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {copies.map(({ documentVersion, signedAt, stampedCopyUrl }) => {
              const progress = stampProgress({ stampedCopyUrl })
              return (
                <Row
                  key={documentVersion}
                  title={t("Version {{version}}", { version: documentVersion })}
                  detail={t("Signed {{date}}", { date: formatInstant(signedAt) })}
                  trailing={progress && <StatusTag {...progress} />}
                  onPress={stampedCopyUrl ? () => open(documentVersion, stampedCopyUrl) : undefined}
                />
              )
            })}
          </RowGroup>
        </Sheet>
      )}
    </>
  )
}
