import {
  assessCompliance,
  type Assignment,
  type CardStanding,
  cardStanding,
  type Certification,
  type Compliance,
  currentCards,
  type Site,
  translatorFor,
  unsignedRamsTitles,
  type Worker,
} from "@cwc/domain"
import { appLanguage } from "@/lib/words"
import { type Action, ofKind } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { AnyFile } from "@/services/records/downloads"

export interface HeldCard extends Pick<
  Certification,
  "clientId" | "type" | "number" | "expiresOn" | "verified"
> {
  /** Added on this phone, and not yet sent. */
  queued: boolean
  photo: AnyFile | undefined
  standing: CardStanding | "replaced"
}

const sentPhoto = (url: string): AnyFile => ({ url, type: "image/jpeg" })

export function queuedPhoto(
  { clientId, payload, attachments: [photo] }: Action<"addCertification">,
  fileName: Queue["fileName"],
): AnyFile | undefined {
  if (photo) return { fileName: fileName(clientId, photo), type: photo.type }
  return payload.photoUrl ? sentPhoto(payload.photoUrl) : undefined
}

/** The server's cards and the queued ones: soonest to expire first, replaced ones last. */
export function heldCards(
  stored: readonly Certification[],
  actions: readonly Action[],
  fileName: Queue["fileName"],
  today: string,
): HeldCard[] {
  const queued = ofKind(actions, "addCertification")
    .filter(
      ({ refused, clientId }) => !refused && !stored.some((card) => card.clientId === clientId),
    )
    .map((action) => ({
      ...action.payload,
      clientId: action.clientId,
      verified: false,
      queued: true,
      photo: queuedPhoto(action, fileName),
    }))
  const gone = ofKind(actions, "addCertification", "removeCertification")
    .filter((action) => !action.refused)
    .flatMap(({ kind, payload }) =>
      kind === "removeCertification" ? payload.cardClientId : (payload.replaces ?? []),
    )
  const sent = stored
    .filter(
      (card) => !card.removedAt && !stored.some((other) => other.replaces?.includes(card.clientId)),
    )
    .map((card) => ({
      ...card,
      queued: false,
      photo: sentPhoto(card.photoUrl),
    }))
  // Oldest first, so that of two with the same expiry date the later addition stands.
  const cards = [...sent.reverse(), ...queued].filter((card) => !gone.includes(card.clientId))
  const current = currentCards(cards).sort((a, b) => a.expiresOn.localeCompare(b.expiresOn))
  const replaced = cards.filter((card) => !current.includes(card)).reverse()
  return [
    ...current.map((card) => ({ ...card, standing: cardStanding(card.expiresOn, today) })),
    ...replaced.map((card) => ({ ...card, standing: "replaced" as const })),
  ]
}

interface KnownFacts {
  cards: readonly HeldCard[] | undefined
  sites: readonly Site[] | undefined
  assignments: readonly Assignment[] | undefined
  today: string
}

/** Worked out here so that it is right with no signal. Until the lists are in, the server's word. */
export function complianceOf(
  me: Worker,
  { cards, sites, assignments, today }: KnownFacts,
): Compliance {
  if (!cards || !sites || !assignments) {
    return { status: me.complianceStatus, reasons: me.complianceReasons }
  }
  const siteRams = sites.flatMap((site) => (site.active ? site.rams : []))
  const signed = assignments.flatMap(({ state, document }) => (state === "signed" ? document : []))
  return assessCompliance(
    {
      certifications: cards,
      requiredCertTypes: me.requiredCertTypes,
      unsignedRamsTitles: unsignedRamsTitles(siteRams, signed),
      today,
    },
    translatorFor(appLanguage()),
  )
}
