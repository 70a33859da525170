import { useEffect, useState } from "react"
import { messageOf } from "@/lib/words"
import { type Picked, recoverPickedPhotos } from "@/services/device/pickers"
import {
  type CardForm,
  forgetCardForm,
  keepCardForm,
  keepCardPhoto,
  keptCardForm,
} from "@/services/profile/card-form"
import type { CacheFolder } from "@/services/records/cache-folder"
import { useAccount } from "./use-account"

export interface CardFormState {
  /** Null for the moment that it takes to read the disk. */
  form: CardForm | null
  /** Why the photo chosen before a kill could not be brought back. */
  recoveryError: string | null
  change(changes: Partial<CardForm>): void
  beginPick(): Promise<void>
  takePicked(picked: Picked[]): Promise<void>
}

async function photoFrom(cache: CacheFolder, [first]: Picked[]): Promise<Partial<CardForm>> {
  return first ? { photo: await keepCardPhoto(cache, first) } : {}
}

/** The form is kept on disk until its screen is left, so that it outlives a kill. */
export function useCardForm(): CardFormState {
  const { cache } = useAccount()
  const [form, setForm] = useState<CardForm | null>(null)
  const [recoveryError, setRecoveryError] = useState<string | null>(null)
  const change: CardFormState["change"] = (changes) =>
    setForm((now) => now && { ...now, ...changes })

  useEffect(() => {
    async function restore(): Promise<void> {
      const kept = await keptCardForm(cache)
      const recovered = await (kept.picking ? recoverPickedPhotos() : Promise.resolve([]))
        .then((picked) => photoFrom(cache, picked))
        .catch((cause: unknown) => setRecoveryError(messageOf(cause)))
      setForm({ ...kept, ...recovered, picking: false })
    }
    void restore()
    return () => forgetCardForm(cache)
  }, [cache])

  useEffect(() => {
    // The fields are still on screen, and saving the card reports a full disk.
    if (form) keepCardForm(cache, form).catch(() => {})
  }, [cache, form])

  return {
    form,
    recoveryError,
    change,
    async beginPick() {
      change({ picking: true })
      if (form) await keepCardForm(cache, { ...form, picking: true })
    },
    takePicked: async (picked) => change(await photoFrom(cache, picked)),
  }
}
