import * as z from "zod"
import type { Certification } from "./certification"
import { daysBetween } from "./dates"
import type { SafetyDocument } from "./documents"
import { type Translator, translatorFor } from "./translator"

const EXPIRING_WITHIN_DAYS = 30

export const complianceStatusSchema = z.enum(["compliant", "expiring", "noncompliant"])
export type ComplianceStatus = z.infer<typeof complianceStatusSchema>

export interface Compliance {
  status: ComplianceStatus
  reasons: string[]
}

type Card = Pick<Certification, "type" | "expiresOn">

export interface ComplianceFacts {
  certifications: readonly Card[]
  requiredCertTypes: readonly string[]
  unsignedRamsTitles: readonly string[]
  today: string
}

/** "First Aid", "first-aid" and "FIRSTAID certificate" are one type of card. */
function typeKey(type: string): string {
  return type
    .toLowerCase()
    .replace(/\s(card|cert|certificate|ticket)[\s.]*$/, "")
    .replace(/[\s.,_/()-]/g, "")
}

export function isSameCardType(one: string, other: string): boolean {
  return typeKey(one) === typeKey(other)
}

/** One card of each type: a renewal replaces the card that expires sooner. */
export function currentCards<T extends Card>(cards: readonly T[]): T[] {
  const bySoonest = [...cards].sort((a, b) => a.expiresOn.localeCompare(b.expiresOn))
  return [...new Map(bySoonest.map((card) => [typeKey(card.type), card])).values()]
}

export type CardStanding = "valid" | "expiring" | "expired"

/** A card is good through the whole of its expiry date. */
export function cardStanding(expiresOn: string, today: string): CardStanding {
  const daysLeft = daysBetween(today, expiresOn)
  if (daysLeft < 0) return "expired"
  return daysLeft <= EXPIRING_WITHIN_DAYS ? "expiring" : "valid"
}

/** Which of the RAMS of a worker's sites they have not signed in the current version. */
export function unsignedRamsTitles(
  siteRams: readonly Pick<SafetyDocument, "id" | "version" | "title">[],
  signed: readonly Pick<SafetyDocument, "id" | "version">[],
): string[] {
  const unsigned = siteRams.filter(
    (rams) => !signed.some(({ id, version }) => id === rams.id && version >= rams.version),
  )
  return [...new Set(unsigned.map((rams) => rams.title))].sort()
}

export function assessCompliance(
  facts: ComplianceFacts,
  { t, formatDate }: Translator = translatorFor("en"),
): Compliance {
  const cards = currentCards(facts.certifications)
  const required =
    facts.requiredCertTypes.length > 0 ? facts.requiredCertTypes : cards.map((card) => card.type)

  const failings = required.flatMap((type) => {
    const card = cards.find((held) => isSameCardType(held.type, type))
    if (!card) return [t("{{type}} is required but has not been added.", { type })]
    const expired = cardStanding(card.expiresOn, facts.today) === "expired"
    return expired
      ? [t("{{type}} expired on {{date}}.", { type: card.type, date: formatDate(card.expiresOn) })]
      : []
  })
  failings.push(
    ...facts.unsignedRamsTitles.map((title) => t("{{title}} is not signed.", { title })),
  )

  const warnings = cards
    .filter((card) => cardStanding(card.expiresOn, facts.today) === "expiring")
    .map((card) =>
      t("{{type}} expires on {{date}}.", { type: card.type, date: formatDate(card.expiresOn) }),
    )

  if (failings.length > 0) return { status: "noncompliant", reasons: [...failings, ...warnings] }
  return { status: warnings.length > 0 ? "expiring" : "compliant", reasons: warnings }
}
