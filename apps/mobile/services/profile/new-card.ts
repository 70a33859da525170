import { certificationRequestSchema, readTypedExpiry } from "@cwc/domain"
import { asTypedDate } from "@/lib/typed-date"
import { t } from "@/lib/words"
import { newId } from "@/services/device/crypto"
import { files } from "@/services/device/files"
import { type Action, type Attachment, ofKind, type PayloadOf } from "@/services/queue/action"
import type { Queue } from "@/services/queue/queue"
import type { CacheFolder } from "@/services/records/cache-folder"
import type { AnyFile } from "@/services/records/downloads"
import type { Account } from "@/services/session/account"
import { type CardForm, type CardPhoto, keepCardPhoto } from "./card-form"
import { type HeldCard, queuedPhoto } from "./cards"

export interface NewCard {
  payload: PayloadOf<"addCertification">
  photo: CardPhoto | null
  corrects: string | undefined
}

export type CardErrors = Partial<Record<"type" | "number" | "expiry" | "photo", string>>

/** The card that a form describes, or what is wrong with each field. */
export function readCardForm(form: CardForm): { card: NewCard | null; errors: CardErrors } {
  const rules = certificationRequestSchema.shape
  const type = rules.type.safeParse(form.type)
  const number = rules.number.safeParse(form.number)
  const typedDate = readTypedExpiry(form.expiry)
  const expiry = rules.expiresOn.safeParse(typedDate.ok && typedDate.value)
  const { photo, photoUrl, replaces, corrects } = form
  if (type.success && number.success && expiry.success && (photo ?? photoUrl)) {
    const payload = {
      type: type.data,
      number: number.data,
      expiresOn: expiry.data,
      photoUrl,
      replaces,
    }
    return { card: { payload, photo, corrects }, errors: {} }
  }
  const dateFault = typedDate.ok ? t("Check the year.") : typedDate.message
  const errors = {
    type: type.error?.issues[0]?.message,
    number: number.error?.issues[0]?.message,
    expiry: expiry.success ? undefined : dateFault,
    photo: (photo ?? photoUrl) ? undefined : t("Add a photo of the card."),
  }
  return { card: null, errors }
}

async function readPhoto(
  cache: CacheFolder,
  { file, type }: CardPhoto,
): Promise<Attachment & { bytes: Uint8Array }> {
  const bytes = await files.read(cache.pathTo(file)).catch((cause: unknown) => {
    throw new Error(t("That photo is no longer on this phone. Please add it again."), { cause })
  })
  return { id: newId(), type, bytes }
}

export async function addCard(
  { cache, queue }: Account,
  { payload, photo, corrects }: NewCard,
): Promise<void> {
  const photos = photo ? [await readPhoto(cache, photo)] : []
  await queue.add({ kind: "addCertification", clientId: newId(), payload, files: photos })
  // A notice that stays can still be dismissed by hand.
  if (corrects) await queue.dismiss(corrects).catch(() => {})
}

export async function removeCard(queue: Queue, { clientId, type }: HeldCard): Promise<void> {
  await queue.add({
    kind: "removeCertification",
    clientId: newId(),
    payload: { cardClientId: clientId, type },
  })
}

export function refusedCard(
  actions: readonly Action[],
  clientId: string | undefined,
): Action<"addCertification"> | undefined {
  return ofKind(actions, "addCertification").find(
    (action) => action.refused && action.clientId === clientId,
  )
}

async function filledForm(
  cache: CacheFolder,
  { expiresOn, ...fields }: PayloadOf<"addCertification">,
  file: AnyFile | undefined,
): Promise<CardForm> {
  const form = { ...fields, expiry: asTypedDate(expiresOn), photo: null, picking: false }
  if (!file) return form
  if ("url" in file) return { ...form, photoUrl: file.url }
  // A photo that has gone, or that there is no room to copy, is asked for again by the form.
  const photo = await files
    .read(file.fileName)
    .then((bytes) => keepCardPhoto(cache, { bytes, type: file.type }))
    .catch(() => null)
  return { ...form, photo }
}

/** The form as it was when a refused card was saved. The refusal stays until it is replaced. */
export async function formCorrecting(
  { cache, queue }: Account,
  action: Action<"addCertification">,
): Promise<CardForm> {
  const file = queuedPhoto(action, queue.fileName)
  return { ...(await filledForm(cache, action.payload, file)), corrects: action.clientId }
}

/** A held card's details, to be put right and saved in its place. */
export function formReplacing(
  cache: CacheFolder,
  { clientId, type, number, expiresOn, photo }: HeldCard,
): Promise<CardForm> {
  return filledForm(cache, { type, number, expiresOn, replaces: [clientId] }, photo)
}
