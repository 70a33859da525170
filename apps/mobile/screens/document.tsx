import { type ReactElement, useState } from "react"
import { DocumentReader } from "@/components/documents/document-reader"
import { stampedCopyRoute } from "@/components/documents/stamp"
import { FullState } from "@/components/ui/full-state"
import { Page, PageScroll } from "@/components/ui/page"
import { useAssignments } from "@/hooks/use-assignments"
import { useStampWatch } from "@/hooks/use-stamp-watch"
import { t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { awaitsStamp } from "@/services/documents/signing"

export function DocumentScreen({ navigation, route }: ScreenProps<"Document">): ReactElement {
  const assignment = useAssignments()?.find(({ id }) => id === route.params.assignmentId)
  const [versionOpened] = useState(assignment?.document.version)
  useStampWatch("assignments", assignment !== undefined && awaitsStamp(assignment))

  if (!assignment) {
    return (
      <Page title={t("Document")} onBack={navigation.goBack}>
        <PageScroll>
          <FullState
            glyph="file-minus"
            title={t("No longer assigned")}
            sentence={t("Your employer has withdrawn this document, so there is nothing to sign.")}
          />
        </PageScroll>
      </Page>
    )
  }
  const { title, version } = assignment.document
  return (
    <DocumentReader
      key={version}
      assignment={assignment}
      isReplacement={version !== versionOpened}
      onOpenCopy={(signed, url) =>
        navigation.navigate("File", stampedCopyRoute(title, signed, url))
      }
      onBack={navigation.goBack}
    />
  )
}
