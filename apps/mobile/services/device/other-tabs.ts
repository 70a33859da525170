import { createStore, type StoreApi } from "zustand/vanilla"

/** Either means that storage has changed. "send" also asks the sender to try now. */
export type TabNews = "changed" | "send"

/** The browser tabs that have one worker's queue open. */
export interface Tabs {
  /** True in one tab at a time. */
  isSender: StoreApi<boolean>
  announce(news: TabNews): void
  onNews(listener: (news: TabNews) => void): void
  whileSaving(save: () => Promise<void>): Promise<void>
  /** Does nothing while any tab is inside `whileSaving`. */
  unlessSaving(work: () => Promise<void>): Promise<void>
  leave(): void
}

/** A phone runs one copy of the app. */
export function joinTabs(_workerId: string): Tabs {
  return {
    isSender: createStore(() => true),
    announce() {},
    onNews() {},
    whileSaving: (save) => save(),
    unlessSaving: (work) => work(),
    leave() {},
  }
}

/** Gives a way to stop. */
export function onSecretChangedInAnotherTab(_listener: () => void): () => void {
  return () => {}
}
