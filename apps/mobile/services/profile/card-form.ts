import { extensionOf, fileTypeSchema } from "@cwc/domain"
import pLimit from "p-limit"
import * as z from "zod"
import { newId } from "@/services/device/crypto"
import { files } from "@/services/device/files"
import type { Picked } from "@/services/device/pickers"
import { diskFull } from "@/services/disk-full"
import type { CacheFolder } from "@/services/records/cache-folder"

const FOLDER = "card-form"
const FIELDS_FILE = `${FOLDER}/fields.json`

const photoSchema = z.object({ file: z.string(), type: fileTypeSchema })
export type CardPhoto = z.infer<typeof photoSchema>

const cardFormSchema = z.object({
  type: z.string(),
  number: z.string(),
  expiry: z.string(),
  photo: photoSchema.nullable(),
  /** A picker is open. Found at launch, it means that the app was killed behind it. */
  picking: z.boolean(),
  /** The clientId of the refused card that this corrects. */
  corrects: z.string().optional(),
  /** The clientIds of the held cards that this takes the place of. */
  replaces: z.array(z.string()).optional(),
  /** The photo of the card being corrected, which the server has already. */
  photoUrl: z.string().optional(),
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
const oneAtATime = pLimit(1)

export function keepCardForm(cache: CacheFolder, form: CardForm): Promise<void> {
  return oneAtATime(() => cache.writeJson(FIELDS_FILE, form)).catch(diskFull)
}

export async function keepCardPhoto(
  cache: CacheFolder,
  { bytes, type }: Pick<Picked, "bytes" | "type">,
): Promise<CardPhoto> {
  const file = `${FOLDER}/${newId()}.${extensionOf(type)}`
  await oneAtATime(() => cache.write(file, bytes)).catch(diskFull)
  return { file, type }
}

export async function keptCardForm(cache: CacheFolder): Promise<CardForm> {
  return (await oneAtATime(() => cache.readJson(FIELDS_FILE, cardFormSchema))) ?? BLANK_CARD_FORM
}

export function forgetCardForm(cache: CacheFolder): void {
  // Signing out clears whatever is left.
  oneAtATime(() => files.removeFolder(cache.pathTo(FOLDER))).catch(() => {})
}
