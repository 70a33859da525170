import { extensionOf } from "@cwc/domain"
import { parseJson } from "@/lib/parse-json"
import type { Files } from "@/services/device/files-types"
import type { KeyValue } from "@/services/device/key-value"
import type { Tabs } from "@/services/device/other-tabs"
import { type Action, actionSchema, type Attachment } from "./action"

export interface Storage {
  keyValue: KeyValue
  files: Files
}

export type AttachedFile = Attachment & { bytes: Uint8Array }

export interface StoredActions {
  actions: Action[]
  /** Entries that could not be read. They and their files stay on disk, untouched. */
  unreadableCount: number
}

/** One worker's actions on disk: a key for each, and a folder for its files. */
export interface ActionStore {
  load(): Promise<StoredActions>
  create(action: Action, attached: readonly AttachedFile[]): Promise<void>
  update(action: Action): Promise<void>
  remove(clientId: string): Promise<void>
  /** Removes what a kill or a failure between an action's files and its key has left. Never rejects. */
  tidy(): Promise<void>
  fileName(clientId: string, attachment: Attachment): string
}

export function createActionStore(
  { keyValue, files, tabs }: Storage & { tabs: Tabs },
  workerId: string,
): ActionStore {
  const root = `queue/${workerId}`
  // An action's key and its folder have the same name.
  const placeOf = (clientId: string): string => `${root}/${clientId}`
  const fileName: ActionStore["fileName"] = (clientId, { id, type }) =>
    `${placeOf(clientId)}/${id}.${extensionOf(type)}`
  const write = (action: Action): Promise<void> =>
    keyValue.set(placeOf(action.clientId), JSON.stringify(action))

  const ownKeys = async (): Promise<string[]> =>
    (await keyValue.keys()).filter((key) => key.startsWith(`${root}/`))

  async function removeOrphanedFiles(): Promise<void> {
    const keys = await ownKeys()
    const orphans = (await files.list(root)).filter(
      (name) => !keys.some((key) => name.startsWith(`${key}/`)),
    )
    for (const name of orphans) await files.remove(name)
  }

  const tidy = (): Promise<void> => tabs.unlessSaving(removeOrphanedFiles).catch(() => {})

  return {
    fileName,
    tidy,
    async update(action) {
      // A browser tab that was suspended mid-request must not bring back what another has sent.
      if (await keyValue.get(placeOf(action.clientId))) await write(action)
    },
    async load() {
      const keys = await ownKeys()
      // Android throws on a row that is too large, which must not keep the rest from being sent.
      const texts = await Promise.all(keys.map((key) => keyValue.get(key).catch(() => null)))
      const actions = texts.flatMap((text) => parseJson(actionSchema, text) ?? [])
      return {
        actions: actions.sort((a, b) => a.sequence - b.sequence),
        unreadableCount: keys.length - actions.length,
      }
    },
    async create(action, attached) {
      try {
        await tabs.whileSaving(async () => {
          // Files first: an action on disk always has everything it needs to be sent.
          for (const file of attached)
            await files.write(fileName(action.clientId, file), file.bytes)
          await write(action)
        })
      } catch (error) {
        // Half a claim must not take the last of the space that a check-in needs.
        await tidy()
        throw error
      }
    },
    async remove(clientId) {
      await keyValue.remove(placeOf(clientId))
      await files.removeFolder(placeOf(clientId)).catch(() => {})
    },
  }
}
