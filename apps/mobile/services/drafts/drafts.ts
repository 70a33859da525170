import { extensionOf } from "@cwc/domain"
import pLimit from "p-limit"
import { createStore, type StoreApi } from "zustand/vanilla"
import { parseJson } from "@/lib/parse-json"
import { messageOf, t } from "@/lib/words"
import type { Tabs } from "@/services/device/other-tabs"
import { diskFull } from "@/services/disk-full"
import type { Storage } from "@/services/queue/action-store"
import { blankDraft, type Draft, type DraftReceipt, draftSchema } from "./draft"

export type ReceiptFile = DraftReceipt & { bytes: Uint8Array }

export type Saving = { is: "saving" } | { is: "saved" } | { is: "failed"; message: string }

export interface HeldDraft {
  draft: Draft
  saving: Saving
}

export interface DraftsState {
  held: Partial<Record<string, HeldDraft>>
  /** Entries that could not be read. They and their files stay on disk, untouched. */
  unreadableCount: number
}

/** One worker's unsent claims. They outlive a sign-out, as their queue does. */
export interface Drafts {
  state: StoreApi<DraftsState>
  find(id: string): Draft | undefined
  /** Shows at once, and starts the draft if need be. A failed write also shows in its `saving`. */
  change(id: string, changes: Partial<Draft>): Promise<void>
  /** Puts files in a draft's folder, for a `change` to list. */
  keepFiles(id: string, receipts: readonly ReceiptFile[]): Promise<DraftReceipt[]>
  readFiles(draft: Draft): Promise<ReceiptFile[]>
  removeReceipt(id: string, receipt: DraftReceipt): Promise<void>
  remove(id: string): Promise<void>
  fileName(id: string, receipt: DraftReceipt): string
}

export async function openDrafts(
  { keyValue, files, tabs }: Storage & { tabs: Tabs },
  workerId: string,
): Promise<Drafts> {
  const root = `drafts/${workerId}`
  // A draft's key and its folder have the same name.
  const placeOf = (id: string): string => `${root}/${id}`
  const fileName: Drafts["fileName"] = (id, receipt) =>
    `${placeOf(id)}/${receipt.id}.${extensionOf(receipt.type)}`
  const state = createStore<DraftsState>(() => ({ held: {}, unreadableCount: 0 }))
  const find: Drafts["find"] = (id) => state.getState().held[id]?.draft
  const oneAtATime = pLimit(1)

  function hold(draft: Draft, saving: Saving): void {
    state.setState(({ held }) => ({ held: { ...held, [draft.id]: { draft, saving } } }))
  }

  /** A kill between writing a file and listing it leaves one that nothing refers to. */
  async function removeStrayFiles(inUse: string[]): Promise<void> {
    for (const name of await files.list(root)) {
      if (!inUse.some((start) => name.startsWith(start))) await files.remove(name)
    }
  }

  /** Gives the files and folders that are in use. A change that isn't on disk yet is kept. */
  async function load(): Promise<string[]> {
    const inUse: string[] = []
    const loaded: DraftsState = { held: {}, unreadableCount: 0 }
    for (const key of await keyValue.keys()) {
      if (!key.startsWith(`${root}/`)) continue
      const draft = parseJson(draftSchema, await keyValue.get(key).catch(() => null))
      if (draft) loaded.held[draft.id] = { draft, saving: { is: "saved" } }
      else loaded.unreadableCount++
      inUse.push(...(draft?.receipts.map((receipt) => fileName(draft.id, receipt)) ?? [`${key}/`]))
    }
    for (const [id, held] of Object.entries(state.getState().held))
      if (held?.saving.is !== "saved") loaded.held[id] = held
    state.setState(loaded)
    return inUse
  }

  async function change(id: string, changes: Partial<Draft>): Promise<void> {
    const draft = { ...(find(id) ?? blankDraft(id)), ...changes }
    const report = (saving: Saving): void => {
      if (find(id) === draft) hold(draft, saving)
    }
    hold(draft, { is: "saving" })
    try {
      await oneAtATime(() => keyValue.set(placeOf(id), JSON.stringify(draft))).catch(diskFull)
      report({ is: "saved" })
    } catch (error) {
      report({ is: "failed", message: messageOf(error) })
      throw error
    }
  }

  await removeStrayFiles(await load()).catch(() => {})
  // The browser tab in use is the sender, so becoming it means that another has been in use.
  tabs.isSender.subscribe((isSender) => void (isSender && oneAtATime(load).catch(() => {})))

  return {
    state,
    find,
    change,
    fileName,
    keepFiles: (id, receipts) =>
      oneAtATime(async () => {
        for (const receipt of receipts) await files.write(fileName(id, receipt), receipt.bytes)
        return receipts.map(({ id, type, name }) => ({ id, type, name }))
      }).catch(diskFull),
    readFiles: ({ id, receipts }) =>
      Promise.all(
        receipts.map(async (receipt) => {
          const bytes = await files.read(fileName(id, receipt)).catch((cause: unknown) => {
            throw new Error(
              t("{{name}} can't be read. Remove it and add it again.", { name: receipt.name }),
              { cause },
            )
          })
          return { ...receipt, bytes }
        }),
      ),
    async removeReceipt(id, receipt) {
      await change(id, {
        receipts: find(id)?.receipts.filter((kept) => kept.id !== receipt.id) ?? [],
      })
      await files.remove(fileName(id, receipt))
    },
    remove: (id) =>
      oneAtATime(async () => {
        await keyValue.remove(placeOf(id))
        state.setState(({ held: { [id]: _removed, ...held } }) => ({ held }))
        await files.removeFolder(placeOf(id))
      }),
  }
}
