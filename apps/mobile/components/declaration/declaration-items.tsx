import { DECLARATION_STATEMENTS, type SafetyDocument, type Site } from "@cwc/domain"
import type { ReactElement } from "react"
import { Row, RowGroup } from "@/components/ui/row"
import { AgreementText } from "./agreement-text"
import { ToggleRow, YesNoRow } from "./answer-rows"

export interface Answers {
  ppe: boolean
  ramsAck: boolean
  fitForWork: boolean | null
  masterAgreementAccepted: boolean
}

export const UNANSWERED: Answers = {
  ppe: false,
  ramsAck: false,
  fitForWork: null,
  masterAgreementAccepted: false,
}

const SHORT_NAMES: Record<keyof Answers, string> = {
  ppe: "PPE",
  ramsAck: "RAMS",
  fitForWork: "fitness",
  masterAgreementAccepted: "agreement",
}

export function unconfirmedItems(answers: Answers): string[] {
  return Object.entries(SHORT_NAMES).flatMap(([item, name]) =>
    answers[item as keyof Answers] ? [] : [name],
  )
}

interface DeclarationItemsProps {
  site: Site
  answers: Answers
  onAnswer: (item: keyof Answers, value: boolean) => void
  onOpenRams: (rams: SafetyDocument) => void
}

export function DeclarationItems({
  site,
  answers,
  onAnswer,
  onOpenRams,
}: DeclarationItemsProps): ReactElement {
  const toggle = (item: Exclude<keyof Answers, "fitForWork">, title: string): ReactElement => (
    <ToggleRow
      title={title}
      statement={DECLARATION_STATEMENTS[item]}
      value={answers[item]}
      onChange={(value) => onAnswer(item, value)}
    />
  )
  return (
    <RowGroup>
      {toggle("ppe", "PPE")}
      {toggle("ramsAck", "RAMS acknowledged")}
      {site.rams.map((rams) => (
        <Row key={rams.id} glyph="file-text" title={rams.title} onPress={() => onOpenRams(rams)} />
      ))}
      <YesNoRow
        title="Fit for work"
        statement={DECLARATION_STATEMENTS.fitForWork}
        value={answers.fitForWork}
        onChange={(value) => onAnswer("fitForWork", value)}
      />
      {toggle("masterAgreementAccepted", "Master safety agreement")}
      <AgreementText text={site.masterAgreementText} />
    </RowGroup>
  )
}
