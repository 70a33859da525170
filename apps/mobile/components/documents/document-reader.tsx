import { DOCUMENT_TYPE_LABELS } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { RefusedActions } from "@/components/records/refused-actions"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Page } from "@/components/ui/page"
import { StatusTag } from "@/components/ui/status-tag"
import { useAnnouncement } from "@/hooks/use-announcement"
import type { HeldAssignment } from "@/hooks/use-assignments"
import { formatInstant, t } from "@/lib/words"
import { EarlierVersions } from "./earlier-versions"
import { FileView } from "./file-view"
import { SignSteps } from "./sign-steps"
import { stampProgress } from "./stamp"

interface DocumentReaderProps {
  assignment: HeldAssignment
  /** This version arrived while the one before it was open. */
  isReplacement: boolean
  onOpenCopy: (version: number, url: string) => void
  onBack: () => void
}

function statusOf({ signedAt }: HeldAssignment, isRead: boolean, isReplacement: boolean): string {
  if (signedAt) return t("Signed {{date}}", { date: formatInstant(signedAt) })
  const next = isRead ? t("Ready to sign") : t("Read to the end to sign")
  return isReplacement ? `${t("A new version has just arrived.")} ${next}.` : next
}

/** One version of a document. Key it by version, so that what was read can't carry over. */
export function DocumentReader(props: DocumentReaderProps): ReactElement {
  const { assignment, isReplacement, onOpenCopy, onBack } = props
  const { state, stampedCopyUrl } = assignment
  const { title, type, version, fileUrl } = assignment.document
  const [isRead, setIsRead] = useState(false)
  const [isSigning, setIsSigning] = useState(false)
  const status = statusOf(assignment, isRead, isReplacement)
  const progress = state === "signed" ? stampProgress(assignment) : null
  useAnnouncement(
    stampedCopyUrl
      ? t("Signed. Your stamped copy is ready.")
      : `${status} ${progress?.label ?? ""}`,
  )

  const footer = (
    <>
      {state === "pending" && (
        <RefusedActions
          kind="signDocument"
          only={({ payload }) => payload.assignmentId === assignment.id}
        />
      )}
      <View role="status" className="items-center gap-2">
        <AppText
          look="secondary"
          tone={state === "signed" ? "success" : "muted"}
          className="text-center"
        >
          {status}
        </AppText>
        {progress && <StatusTag {...progress} />}
      </View>
      {state === "pending" && (
        <ActionButton
          label={t("Read and sign")}
          disabled={!isRead}
          onPress={() => setIsSigning(true)}
        />
      )}
      {stampedCopyUrl && (
        <ActionButton
          label={t("Stamped copy")}
          glyph="award"
          onPress={() => onOpenCopy(version, stampedCopyUrl)}
        />
      )}
    </>
  )

  return (
    <Page
      title={title}
      subtitle={`${t(DOCUMENT_TYPE_LABELS[type])} · ${t("Version {{version}}", { version })}`}
      onBack={onBack}
      footer={footer}
    >
      <EarlierVersions assignment={assignment} onOpenCopy={onOpenCopy} />
      <View className="flex-1 border-y border-divider">
        <FileView
          file={{ url: fileUrl, type: "application/pdf" }}
          title={title}
          onReadChange={setIsRead}
        />
      </View>
      {isSigning && isRead && state === "pending" && (
        <SignSteps assignment={assignment} onClose={() => setIsSigning(false)} />
      )}
    </Page>
  )
}
