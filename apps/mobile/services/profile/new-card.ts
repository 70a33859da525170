import { certificationRequestSchema, readTypedDate } from "@cwc/domain"
import { asTypedDate } from "@/lib/typed-date"
import { newId } from "@/services/device/crypto"
import { files } from "@/services/device/files"
import { type Action, ofKind, type PayloadOf } from "@/services/queue/action"
import type { Account } from "@/services/session/account"
import { type CardForm, type CardPhoto, keepCardPhoto } from "./card-form"

export interface NewCard {
  payload: PayloadOf<"addCertification">
  photo: CardPhoto
  corrects: string | undefined
}

export type CardErrors = Partial<Record<"type" | "number" | "expiry" | "photo", string>>

/** The card that a form describes, or what is wrong with each field. */
export function readCardForm(form: CardForm): { card: NewCard | null; errors: CardErrors } {
  const rules = certificationRequestSchema.shape
  const type = rules.type.safeParse(form.type)
  const number = rules.number.safeParse(form.number)
  const typedDate = readTypedDate(form.expiry)
  const expiry = rules.expiresOn.safeParse(typedDate.ok && typedDate.value)
  if (type.success && number.success && expiry.success && form.photo) {
    const payload = { type: type.data, number: number.data, expiresOn: expiry.data }
    return { card: { payload, photo: form.photo, corrects: form.corrects }, errors: {} }
  }
  const dateFault = typedDate.ok ? "Check the year." : typedDate.message
  const errors = {
    type: type.error?.issues[0]?.message,
    number: number.error?.issues[0]?.message,
    expiry: expiry.success ? undefined : dateFault,
    photo: form.photo ? undefined : "Add a photo of the card.",
  }
  return { card: null, errors }
}

export async function addCard(
  { cache, queue }: Account,
  { payload, photo, corrects }: NewCard,
): Promise<void> {
  const bytes = await files.read(cache.pathTo(photo.file)).catch((cause: unknown) => {
    throw new Error("That photo is no longer on this phone. Please add it again.", { cause })
  })
  await queue.add({
    kind: "addCertification",
    clientId: newId(),
    payload,
    files: [{ id: newId(), type: photo.type, bytes }],
  })
  // A notice that stays can still be dismissed by hand.
  if (corrects) await queue.dismiss(corrects).catch(() => {})
}

export function refusedCard(
  actions: readonly Action[],
  clientId: string | undefined,
): Action<"addCertification"> | undefined {
  return ofKind(actions, "addCertification").find(
    (action) => action.refused && action.clientId === clientId,
  )
}

/** The form as it was when a refused card was saved. The refusal stays until it is replaced. */
export async function formCorrecting(
  { cache, queue }: Account,
  { clientId, payload, attachments: [attachment] }: Action<"addCertification">,
): Promise<CardForm> {
  // A photo that has gone, or that there is no room to copy, is asked for again by the form.
  const photo =
    attachment &&
    (await files
      .read(queue.fileName(clientId, attachment))
      .then((bytes) => keepCardPhoto(cache, { bytes, type: attachment.type }))
      .catch(() => null))
  const { type, number, expiresOn } = payload
  return {
    type,
    number,
    expiry: asTypedDate(expiresOn),
    photo: photo ?? null,
    picking: false,
    corrects: clientId,
  }
}
