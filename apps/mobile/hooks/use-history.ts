import type { Page } from "@cwc/domain"
import { useInfiniteQuery, type UseQueryResult } from "@tanstack/react-query"
import { useEffect } from "react"
import { fetchRecords } from "@/services/records/fetch-records"
import type { RecordOf, ResourceName } from "@/services/records/resources"
import { useAccount } from "./use-account"
import { useRecords } from "./use-records"

export interface OlderPages {
  busy: boolean
  error: string | null
  show(): void
}

export interface History<Item> {
  /** Newest first. Undefined until the phone has had an answer. */
  items: Item[] | undefined
  /** The first page, which is the part kept for use with no signal. */
  query: UseQueryResult<Page<Item>>
  /** Null once there is nothing older. */
  older: OlderPages | null
}

/** A list that grows for ever: its cached first page, and older pages once they are asked for. */
export function useHistory<Name extends ResourceName>(
  name: Name,
  refetchInterval?: number,
): History<RecordOf<Name>> {
  const { api } = useAccount()
  const query = useRecords(name, refetchInterval)
  const firstCursor = query.data?.nextCursor ?? undefined
  const { data, error, isFetchNextPageError, isFetching, dataUpdatedAt, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [name, "older"],
      queryFn: async ({ pageParam, signal }) => ({
        ...(await fetchRecords(api, name, signal, pageParam || firstCursor)),
        firstPageAt: query.dataUpdatedAt,
      }),
      initialPageParam: "",
      getNextPageParam: (page) => page.nextCursor,
      enabled: false,
    })

  // A new record pushes one off the first page, so the older pages follow each refresh of it.
  const isBehind = data && data.pages[0]?.firstPageAt !== query.dataUpdatedAt
  const refreshedAt = isBehind ? Math.max(query.dataUpdatedAt, dataUpdatedAt) : 0
  useEffect(() => {
    if (refreshedAt) void refetch({ cancelRefetch: false })
  }, [refreshedAt, refetch])

  const pages = query.data && [query.data, ...(data?.pages ?? [])]
  const all = pages?.flatMap((page) => page.items)
  const older = {
    busy: isFetching,
    error: isFetchNextPageError && !isFetching ? error.message : null,
    show: () => void fetchNextPage(),
  }
  return {
    items: all && withoutRepeats(all),
    query,
    older: pages?.at(-1)?.nextCursor ? older : null,
  }
}

/** Keeps the first of each, since the first page is the freshest. */
function withoutRepeats<Item extends { id: string }>(items: Item[]): Item[] {
  const seen = new Set<string>()
  return items.filter(({ id }) => !seen.has(id) && seen.add(id))
}
