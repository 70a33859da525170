import {
  agreementIn,
  type Language,
  type SafetyDocument,
  type Site,
  statementsIn,
} from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { Row, RowGroup } from "@/components/ui/row"
import { useAssignments } from "@/hooks/use-assignments"
import { t } from "@/lib/words"
import type { Answers } from "@/services/attendance/declaration-form"
import { AgreementText } from "./agreement-text"
import { ToggleRow, YesNoRow } from "./answer-rows"
import { PpePictures } from "./ppe-pictures"

const shortNames = (): Record<keyof Answers, string> => ({
  ppe: t("PPE"),
  ramsAck: "RAMS",
  fitForWork: t("fitness"),
  masterAgreementAccepted: t("agreement"),
})

export function unconfirmedItems(answers: Answers): string[] {
  return Object.entries(shortNames()).flatMap(([item, name]) =>
    answers[item as keyof Answers] ? [] : [name],
  )
}

interface DeclarationItemsProps {
  site: Site
  language: Language
  answers: Answers
  onAnswer: (item: keyof Answers, value: boolean) => void
  onOpenRams: (rams: SafetyDocument) => void
}

export function DeclarationItems({
  site,
  language,
  answers,
  onAnswer,
  onOpenRams,
}: DeclarationItemsProps): ReactElement {
  const statements = statementsIn(language)
  const assignments = useAssignments() ?? []
  // A RAMS that was revised overnight must not look like the one read yesterday.
  const isUnsigned = ({ id, version }: SafetyDocument): boolean =>
    assignments.some(
      ({ state, document }) =>
        document.id === id && (state === "pending" || document.version < version),
    )
  const toggle = (
    item: Exclude<keyof Answers, "fitForWork">,
    title: string,
    below?: ReactNode,
  ): ReactElement => (
    <ToggleRow
      title={title}
      statement={statements[item]}
      value={answers[item]}
      onChange={(value) => onAnswer(item, value)}
    >
      {below}
    </ToggleRow>
  )
  return (
    <RowGroup>
      {toggle("ppe", t("PPE"), <PpePictures items={site.requiredPpe} />)}
      {toggle("ramsAck", t("RAMS acknowledged"))}
      {site.rams.map((rams) => (
        <Row
          key={rams.id}
          glyph="file-text"
          title={rams.title}
          detail={isUnsigned(rams) ? t("Waiting for your signature") : null}
          onPress={() => onOpenRams(rams)}
        />
      ))}
      <YesNoRow
        title={t("Fit for work")}
        statement={statements.fitForWork}
        value={answers.fitForWork}
        onChange={(value) => onAnswer("fitForWork", value)}
      />
      {toggle("masterAgreementAccepted", t("Master safety agreement"))}
      <AgreementText text={agreementIn(site, language).text} />
    </RowGroup>
  )
}
