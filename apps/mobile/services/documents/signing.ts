import type { Assignment, Attendance, SigningHistoryEntry } from "@cwc/domain"
import { newId } from "@/services/device/crypto"
import { type Action, ofKind } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"

/** `read` is the assignment as it was on screen, so the signature is for that version alone. */
export async function signDocument(queue: Queue, read: Assignment, png: Uint8Array): Promise<void> {
  const { title, version } = read.document
  await queue.add({
    kind: "signDocument",
    clientId: newId(),
    payload: { assignmentId: read.id, title, documentVersion: version },
    files: [{ id: newId(), type: "image/png", bytes: png }],
  })
  // This one answers any refused before it. A notice that stays can still be dismissed by hand.
  const answered = ofKind(queue.state.getState().actions, "signDocument").filter(
    ({ refused, payload }) => refused && payload.assignmentId === read.id,
  )
  await Promise.allSettled(answered.map(({ clientId }) => queue.dismiss(clientId)))
}

export function awaitsStamp({ signedCopies }: Assignment): boolean {
  return signedCopies.some((copy) => !copy.stampedCopyUrl)
}

export type Signing = Omit<SigningHistoryEntry, "kind" | "version"> & { queued: boolean } & (
    | { kind: "declaration" }
    | { kind: "document"; version: number }
  )

/** Signatures still on this phone, newest first. */
export function queuedSignings(actions: readonly Action[]): Signing[] {
  return ofKind(actions, "checkIn", "signDocument")
    .filter((action) => !action.refused)
    .map(({ kind, payload, clientId, createdAt }): Signing => {
      const common = {
        id: clientId,
        clientId,
        signedAt: createdAt,
        stampedCopyUrl: null,
        queued: true,
      }
      return kind === "checkIn"
        ? {
            ...common,
            kind: "declaration",
            title: payload.siteName,
          }
        : { ...common, kind: "document", title: payload.title, version: payload.documentVersion }
    })
    .reverse()
}

/** What Home and Documents know to be signed, which can be newer than the saved history. */
export function signingsIn(
  assignments: readonly Assignment[],
  visits: readonly Attendance[],
): Signing[] {
  const ofDocuments = assignments.flatMap(({ id, document: { title }, signedCopies }) =>
    signedCopies.map(({ documentVersion: version, signedAt, stampedCopyUrl }): Signing => {
      return {
        id: `${id}/${version}`,
        kind: "document",
        title,
        version,
        signedAt,
        stampedCopyUrl,
        queued: false,
      }
    }),
  )
  const ofVisits = visits
    .filter(
      ({ checkInBy, reviewFlags }) => !checkInBy && !reviewFlags.includes("signature_pending"),
    )
    .map(({ id, clientId, siteName: title, checkInAt: signedAt }): Signing => {
      return {
        id,
        clientId,
        kind: "declaration",
        title,
        signedAt,
        stampedCopyUrl: null,
        queued: false,
      }
    })
  return [...ofDocuments, ...ofVisits]
}

const timeOf = (signing: Signing): number => Date.parse(signing.signedAt)

function isSameSigning(one: Signing, other: Signing): boolean {
  if (one.kind !== other.kind) return false
  return (
    timeOf(one) === timeOf(other) || (one.clientId !== undefined && one.clientId === other.clientId)
  )
}

/** Newest first, each once. While older pages are unread, nothing is added from beyond the last. */
export function mergeSignings(
  history: { items: SigningHistoryEntry[]; hasOlder: boolean },
  known: Signing[],
  queued: Signing[],
): Signing[] {
  const merged: Signing[] = history.items.map((entry) => ({ ...entry, queued: false }))
  const since = history.hasOlder ? Math.min(...merged.map(timeOf)) : -Infinity
  for (const signing of [...known.filter((each) => timeOf(each) >= since), ...queued]) {
    const listed = merged.find((each) => isSameSigning(each, signing))
    if (listed) listed.stampedCopyUrl ??= signing.stampedCopyUrl
    else merged.push(signing)
  }
  return merged.sort((a, b) => timeOf(b) - timeOf(a))
}
