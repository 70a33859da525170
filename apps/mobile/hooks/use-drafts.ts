import { useState } from "react"
import { useStore } from "zustand"
import { blankDraft, type Draft } from "@/services/drafts/draft"
import type { HeldDraft, Saving } from "@/services/drafts/drafts"
import { useAccount } from "./use-account"

/** The worker's drafts, newest first. */
export function useDrafts(): { drafts: HeldDraft[]; unreadableCount: number } {
  const { held, unreadableCount } = useStore(useAccount().drafts.state)
  const drafts = Object.values(held)
    .filter((entry) => entry !== undefined)
    .sort((a, b) => b.draft.startedAt.localeCompare(a.draft.startedAt))
  return { drafts, unreadableCount }
}

/** Blank, with no `saving`, until its first change. */
export function useDraft(id: string): { draft: Draft; saving?: Saving } {
  const [blank] = useState(() => blankDraft(id))
  return useStore(useAccount().drafts.state, ({ held }) => held[id]) ?? { draft: blank }
}
