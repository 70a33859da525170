import { useEffect, useState } from "react"
import { messageOf } from "@/lib/words"
import { recoverPickedPhotos, type Selection } from "@/services/device/pickers"
import {
  type CardForm,
  forgetCardForm,
  keepCardForm,
  keepCardPhoto,
  keptCardForm,
} from "@/services/profile/card-form"
import type { HeldCard } from "@/services/profile/cards"
import { formCorrecting, formReplacing, refusedCard } from "@/services/profile/new-card"
import type { CacheFolder } from "@/services/records/cache-folder"
import { useAccount } from "./use-account"

export interface CardFormState {
  /** Null for the moment that it takes to read the disk. */
  form: CardForm | null
  /** Why the photo chosen before a kill could not be brought back. */
  recoveryError: string | null
  change(changes: Partial<CardForm>): void
  beginPick(): Promise<void>
  takePicked(selection: Selection): Promise<void>
}

async function photoFrom(
  cache: CacheFolder,
  { picked: [first] }: Selection,
): Promise<Partial<CardForm>> {
  return first ? { photo: await keepCardPhoto(cache, first) } : {}
}

/** The form is kept on disk until its screen is left, so that it outlives a kill. */
export function useCardForm({
  refusedId,
  card,
}: { refusedId?: string; card?: HeldCard } = {}): CardFormState {
  const account = useAccount()
  const { cache } = account
  const [form, setForm] = useState<CardForm | null>(null)
  const [recoveryError, setRecoveryError] = useState<string | null>(null)
  const change: CardFormState["change"] = (changes) =>
    setForm((now) => now && { ...now, ...changes })

  useEffect(() => {
    async function restore(): Promise<void> {
      if (card) return setForm(await formReplacing(cache, card))
      const refused = refusedCard(account.queue.state.getState().actions, refusedId)
      const kept = await (refused ? formCorrecting(account, refused) : keptCardForm(cache))
      if (!kept.picking) return setForm(kept)
      const recovered = await recoverPickedPhotos()
        .then((selection) => photoFrom(cache, selection))
        .catch((cause: unknown) => setRecoveryError(messageOf(cause)))
      setForm({ ...kept, ...recovered, picking: false })
    }
    void restore()
    return () => forgetCardForm(cache)
  }, [account, cache, refusedId, card])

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
    takePicked: async (selection) => change(await photoFrom(cache, selection)),
  }
}
