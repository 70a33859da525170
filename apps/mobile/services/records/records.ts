import { type Page, pageSchema, SECOND_MS } from "@cwc/domain"
import { hashKey, QueryClient, type QueryFunctionContext } from "@tanstack/react-query"
import pLimit from "p-limit"
import * as z from "zod"
import type { CacheFolder } from "./cache-folder"
import { type RecordOf, RESOURCE_NAMES, type ResourceName, RESOURCES } from "./resources"

const FORMAT = 1
const FRESH_FOR_MS = 15 * SECOND_MS

interface RecordsQuery<Name extends ResourceName> {
  queryKey: [Name]
  queryFn(context: QueryFunctionContext): Promise<Page<RecordOf<Name>>>
}

/** The server's records as last seen, in react-query and on disk. Works with no screen mounted. */
export interface Records {
  client: QueryClient
  query<Name extends ResourceName>(name: Name): RecordsQuery<Name>
  read<Name extends ResourceName>(name: Name): RecordOf<Name>[]
  /** Reads from the server now. Never rejects. */
  refresh(name: ResourceName): Promise<void>
  /** Hears how each read from the server ends: with its page, or with null if it failed. */
  onRead<Name extends ResourceName>(
    name: Name,
    listener: (page: Page<RecordOf<Name>> | null, heldBefore: RecordOf<Name>[]) => void,
  ): void
  /** Takes in what another browser tab has saved since. */
  reload(): Promise<void>
  /** Takes in the answer to one of our own writes. It reaches the disk with `saveAccepted`. */
  accept<Name extends ResourceName>(name: Name, record: RecordOf<Name>): Promise<void>
  /** Resolves once every answer taken in so far is on disk. Rejects if there is no room. */
  saveAccepted(): Promise<void>
}

export type ReadFromServer = <Name extends ResourceName>(
  name: Name,
  signal: AbortSignal,
) => Promise<Page<RecordOf<Name>>>

export async function openRecords(
  fromServer: ReadFromServer,
  folder: CacheFolder,
): Promise<Records> {
  const client = new QueryClient({
    defaultOptions: {
      // The system's idea of "online" is only a hint, so a request is always tried.
      queries: { networkMode: "always", retry: false, staleTime: FRESH_FOR_MS, gcTime: Infinity },
    },
  })
  const cached = <Name extends ResourceName>(name: Name): Page<RecordOf<Name>> | undefined =>
    client.getQueryData([name])
  const read: Records["read"] = (name) => cached(name)?.items ?? []
  const heardAt = (name: ResourceName): number => client.getQueryState([name])?.dataUpdatedAt ?? 0

  const unsaved = new Set<ResourceName>()
  const oneAtATime = pLimit(1)

  function save(
    name: ResourceName,
    page: Page<unknown> | undefined,
    savedAt: number,
  ): Promise<void> {
    return folder.writeJson(`${name}.json`, { format: FORMAT, savedAt, page })
  }

  async function restore<Name extends ResourceName>(name: Name): Promise<void> {
    const page = pageSchema(RESOURCES[name].schema)
    const schema = z.object({ format: z.literal(FORMAT), savedAt: z.number(), page })
    const saved = await folder.readJson(`${name}.json`, schema)
    if (!saved || saved.savedAt <= heardAt(name)) return
    await client.cancelQueries({ queryKey: [name], exact: true })
    client.setQueryData([name], saved.page, { updatedAt: saved.savedAt })
  }

  async function reload(): Promise<void> {
    await Promise.all(RESOURCE_NAMES.map(restore))
  }

  await reload()
  await client.invalidateQueries()

  const query: Records["query"] = (name) => ({
    queryKey: [name],
    async queryFn({ signal }) {
      const page = await fromServer(name, signal)
      // A read that can't be kept costs only a refetch.
      if (!signal.aborted) save(name, page, Date.now()).catch(() => {})
      return page
    },
  })

  return {
    client,
    query,
    read,
    reload,
    refresh: (name) => client.prefetchQuery({ ...query(name), staleTime: 0 }),
    onRead(name, listener) {
      let held = read(name)
      client.getQueryCache().subscribe((event) => {
        if (event.type !== "updated" || event.query.queryHash !== hashKey([name])) return
        const { action } = event
        const before = held
        held = read(name)
        if (action.type === "error") listener(null, before)
        if (action.type === "success" && !action.manual) listener(cached(name) ?? null, before)
      })
    },
    async accept(name, record) {
      // A read that set off before the write would bring back the older record.
      await client.cancelQueries({ queryKey: [name], exact: true })
      const held = cached(name)
      // One record must not pass for the whole of a list that has never been read.
      if (held || RESOURCES[name].keep !== "all") {
        const page = {
          items: merged(held?.items ?? [], record),
          nextCursor: held?.nextCursor ?? null,
        }
        // An answer about an earlier visit is no news of the latest one. It still counts as newer.
        const isPartial = name === "attendance" && page.items[0] !== record
        client.setQueryData([name], page, { updatedAt: isPartial ? heardAt(name) + 1 : Date.now() })
        unsaved.add(name)
      }
      void client.invalidateQueries({ refetchType: "none" })
      void client.prefetchQuery(query(name))
    },
    saveAccepted: () =>
      oneAtATime(async () => {
        for (const name of unsaved) {
          const page = cached(name)
          await save(name, page, heardAt(name))
          // Another answer may have come in meanwhile, and its own call will write it.
          if (cached(name) === page) unsaved.delete(name)
        }
      }),
  }
}

function merged<Item extends { id: string }>(items: Item[], record: Item): Item[] {
  if (items.some(({ id }) => id === record.id)) {
    return items.map((item) => (item.id === record.id ? record : item))
  }
  // An old check-in that arrived late comes back closed, and must not hide the open one.
  const isPast = "state" in record && record.state === "off_site"
  return isPast ? [...items, record] : [record, ...items]
}
