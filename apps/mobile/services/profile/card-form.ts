import { certificationRequestSchema, extensionOf, fileTypeSchema, readTypedDate } from "@cwc/domain"
import * as z from "zod"
import { createInTurn } from "@/lib/in-turn"
import { parseJson } from "@/lib/parse-json"
import { newId } from "@/services/device/crypto"
import { files } from "@/services/device/files"
import type { Picked } from "@/services/device/pickers"
import { diskFull } from "@/services/disk-full"
import type { PayloadOf } from "@/services/queue/action"
import type { CacheFolder } from "@/services/records/cache-folder"
import type { Account } from "@/services/session/account"

const FOLDER = "card-form"
const FIELDS_FILE = `${FOLDER}/fields.json`

const photoSchema = z.object({ file: z.string(), type: fileTypeSchema })
type CardPhoto = z.infer<typeof photoSchema>

const cardFormSchema = z.object({
  type: z.string(),
  number: z.string(),
  expiry: z.string(),
  photo: photoSchema.nullable(),
  /** A picker is open. Found at launch, it means that the app was killed behind it. */
  picking: z.boolean(),
})
export type CardForm = z.infer<typeof cardFormSchema>

export const BLANK_CARD_FORM: CardForm = {
  type: "",
  number: "",
  expiry: "",
  photo: null,
  picking: false,
}

// A write under way must not land after the form has been forgotten.
const inTurn = createInTurn()

export function keepCardForm(cache: CacheFolder, form: CardForm): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(form))
  return inTurn(() => cache.write(FIELDS_FILE, bytes)).catch(diskFull)
}

export async function keepCardPhoto(
  cache: CacheFolder,
  { bytes, type }: Picked,
): Promise<CardPhoto> {
  const file = `${FOLDER}/${newId()}.${extensionOf(type)}`
  await inTurn(() => cache.write(file, bytes)).catch(diskFull)
  return { file, type }
}

export async function keptCardForm(cache: CacheFolder): Promise<CardForm> {
  const bytes = await inTurn(() => files.read(cache.pathTo(FIELDS_FILE))).catch(() => undefined)
  return parseJson(cardFormSchema, new TextDecoder().decode(bytes)) ?? BLANK_CARD_FORM
}

export function forgetCardForm(cache: CacheFolder): void {
  // Signing out clears whatever is left.
  inTurn(() => files.removeFolder(cache.pathTo(FOLDER))).catch(() => {})
}

export interface NewCard {
  payload: PayloadOf<"addCertification">
  photo: CardPhoto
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
    return { card: { payload, photo: form.photo }, errors: {} }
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
  { payload, photo }: NewCard,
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
}
