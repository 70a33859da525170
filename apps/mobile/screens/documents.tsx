import {
  DOCUMENT_TYPE_LABELS,
  type DocumentType,
  documentTypeSchema,
  londonDate,
} from "@cwc/domain"
import { useNavigationState } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { stampProgress } from "@/components/documents/stamp"
import { RecordList } from "@/components/records/record-list"
import { RefusedActions } from "@/components/records/refused-actions"
import { ActionButton } from "@/components/ui/action-button"
import { type Choice, ChoiceChips } from "@/components/ui/choice-chips"
import type { FullStateProps } from "@/components/ui/full-state"
import { Notice } from "@/components/ui/notice"
import { Page } from "@/components/ui/page"
import { Row } from "@/components/ui/row"
import { StatusTag, type StatusTagProps } from "@/components/ui/status-tag"
import { type HeldAssignment, useAssignments } from "@/hooks/use-assignments"
import { useRecords } from "@/hooks/use-records"
import { useStampWatch } from "@/hooks/use-stamp-watch"
import { formatDate, t } from "@/lib/words"
import type { TabProps } from "@/navigation/routes"
import { awaitsStamp } from "@/services/documents/signing"

type Filter = DocumentType | "all"

const filters = (): Choice<Filter>[] => [
  { value: "all", label: t("All") },
  ...documentTypeSchema.options.map((value) => ({ value, label: t(DOCUMENT_TYPE_LABELS[value]) })),
]

const noneAtAll = (): FullStateProps => ({
  glyph: "file-text",
  title: t("No documents yet"),
  sentence: t("RAMS and other documents appear here when your employer sends them."),
})

const noneOfType = (): FullStateProps => ({
  glyph: "filter",
  title: t("None of this type"),
  sentence: t("Choose All to see your other documents."),
})

function tagFor(assignment: HeldAssignment): StatusTagProps {
  if (assignment.state === "signed") {
    return stampProgress(assignment) ?? { label: t("Stamped"), tone: "success", glyph: "check" }
  }
  return {
    label: assignment.signedCopies.length > 0 ? t("New version") : t("To sign"),
    tone: "warning",
  }
}

function detailOf({ document, signedAt }: HeldAssignment): string {
  const fact = signedAt
    ? formatDate(londonDate(signedAt))
    : t("Version {{version}}", { version: document.version })
  return `${t(DOCUMENT_TYPE_LABELS[document.type])} · ${fact}`
}

export function DocumentsScreen({ navigation }: TabProps<"Documents">): ReactElement {
  const query = useRecords("assignments")
  const assignments = useAssignments() ?? []
  const [filter, setFilter] = useState<Filter>("all")
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === "Documents")
  if (!isOpenTab && filter !== "all") setFilter("all")
  useStampWatch("assignments", assignments.some(awaitsStamp))

  const shown = assignments.filter(({ document }) => filter === "all" || document.type === filter)
  const hidesPending = assignments.some((held) => held.state === "pending" && !shown.includes(held))
  const signed = shown
    .filter(({ state }) => state === "signed")
    .sort((a, b) => (b.signedAt ?? "").localeCompare(a.signedAt ?? ""))

  return (
    <Page title={t("Documents")}>
      {assignments.length > 0 && (
        <ChoiceChips
          scrolls
          label={t("Type")}
          choices={filters()}
          chosen={filter}
          onChoose={setFilter}
        />
      )}
      <RecordList
        query={query}
        header={
          <View className="gap-2 px-4 pt-1">
            <RefusedActions kind="signDocument" />
            {hidesPending && (
              <Notice tone="warning" title={t("This filter hides something that you need to sign")}>
                <ActionButton
                  label={t("Show all")}
                  weight="secondary"
                  onPress={() => setFilter("all")}
                />
              </Notice>
            )}
          </View>
        }
        sections={[
          { title: t("Pending"), data: shown.filter(({ state }) => state === "pending") },
          { title: t("Signed"), data: signed },
        ]}
        empty={assignments.length > 0 ? noneOfType() : noneAtAll()}
        renderRow={(assignment) => (
          <Row
            title={assignment.document.title}
            detail={detailOf(assignment)}
            trailing={<StatusTag {...tagFor(assignment)} />}
            onPress={() => navigation.navigate("Document", { assignmentId: assignment.id })}
          />
        )}
      />
    </Page>
  )
}
