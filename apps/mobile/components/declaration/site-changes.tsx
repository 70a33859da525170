import { agreementIn, type Language, PPE_NAMES, type Site } from "@cwc/domain"
import type { ReactElement } from "react"
import { Notice } from "@/components/ui/notice"
import { t } from "@/lib/words"

/** Beyond this, the agreement itself is easier to read than a list of its changes. */
const MOST_SENTENCES_QUOTED = 6

interface SiteChangesProps {
  before: Site
  now: Site
  language: Language
}

function sentencesOf(site: Site, language: Language): string[] {
  return agreementIn(site, language)
    .text.replace(/([.!?])\s/g, "$1\n")
    .split("\n")
    .map((sentence) => sentence.trim())
    .filter(Boolean)
}

const without = <T,>(items: T[], others: T[]): T[] => items.filter((item) => !others.includes(item))

function agreementChanges({ before, now, language }: SiteChangesProps): string[] {
  if (before.agreementVersion === now.agreementVersion) return []
  const old = sentencesOf(before, language)
  const current = sentencesOf(now, language)
  const quotes = [
    ...without(current, old).map((sentence) => t("Added: “{{sentence}}”", { sentence })),
    ...without(old, current).map((sentence) => t("Removed: “{{sentence}}”", { sentence })),
  ]
  return quotes.length > MOST_SENTENCES_QUOTED
    ? [t("Much of the agreement has changed. Read it again below.")]
    : [t("The agreement has changed."), ...quotes]
}

function ramsChanges({ before, now }: SiteChangesProps): string[] {
  return now.rams.flatMap(({ id, title, version }) => {
    const seen = before.rams.find((rams) => rams.id === id)
    if (!seen) return [t("“{{title}}” has been added to the RAMS.", { title })]
    return seen.version === version
      ? []
      : [t("“{{title}}” is now version {{version}}.", { title, version })]
  })
}

export function SiteChanges(props: SiteChangesProps): ReactElement {
  const ppeChanges = without(props.now.requiredPpe, props.before.requiredPpe).map((item) =>
    t("Now required: {{item}}.", { item: t(PPE_NAMES[item]) }),
  )
  return (
    <Notice
      tone="warning"
      title={t("This has just changed. Confirm and sign again.")}
      detail={[...ppeChanges, ...ramsChanges(props), ...agreementChanges(props)].join("\n")}
    />
  )
}
