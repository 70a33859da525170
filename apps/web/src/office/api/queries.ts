import { type Page, SECOND_MS } from "@cwc/domain"
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { createFinalURL, createQuerySerializer, defaultPathSerializer } from "openapi-fetch"
import { sendRequest } from "./client"
import type { paths } from "./openapi"

export type ReadPath = {
  [P in keyof paths]: paths[P] extends { get: object } ? P : never
}[keyof paths]

export type ParamsOf<P extends ReadPath> = Pick<paths[P]["get"]["parameters"], "path" | "query">

type Answer<P extends ReadPath> = paths[P]["get"]["responses"] extends {
  200: { content: { "application/json": infer Data } }
}
  ? Data
  : never

type ItemOf<P extends ReadPath> = Answer<P> extends Page<infer Item> ? Item : never

interface AnyParams {
  path?: Record<string, unknown>
  query?: Record<string, unknown>
}

interface ReadOptions {
  enabled?: boolean
  refetchInterval?: number | false
}

const LARGEST_PAGE = 200

/** For what changes while someone is looking, such as who is on site. */
export const LIVE: ReadOptions = { refetchInterval: 30 * SECOND_MS }

export function addressOf(path: ReadPath, params: AnyParams = {}): string {
  return createFinalURL(path, {
    baseUrl: "",
    params,
    querySerializer: createQuerySerializer(),
    pathSerializer: defaultPathSerializer,
  })
}

async function read<Data>(path: ReadPath, params: AnyParams = {}, paging = {}): Promise<Data> {
  const address = addressOf(path, { ...params, query: { ...params.query, ...paging } })
  return (await sendRequest(new Request(address))).json()
}

export function readRecord<P extends ReadPath>(path: P, params?: ParamsOf<P>): Promise<Answer<P>> {
  return read(path, params)
}

export async function readWholeList<P extends ReadPath>(
  path: P,
  params?: ParamsOf<P>,
): Promise<ItemOf<P>[]> {
  const items: ItemOf<P>[] = []
  let cursor: string | null = null
  do {
    const page: Page<ItemOf<P>> = await read(path, params, { cursor, limit: LARGEST_PAGE })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}

export function useRecord<P extends ReadPath>(
  path: P,
  params?: ParamsOf<P>,
  options?: ReadOptions,
): UseQueryResult<Answer<P>> {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => readRecord(path, params),
    ...options,
  })
}

/** For the short lists that fill a menu. */
export function useWholeList<P extends ReadPath>(
  path: P,
  params?: ParamsOf<P>,
  options?: ReadOptions,
): UseQueryResult<ItemOf<P>[]> {
  return useQuery({
    queryKey: [path, params, "whole"],
    queryFn: () => readWholeList(path, params),
    ...options,
  })
}

export type PagedList<Item> = UseInfiniteQueryResult<Item[]>

const joinPages = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap(({ items }) => items)

const isSearch = (params?: AnyParams): boolean => Boolean(params?.query?.search)

export function useList<P extends ReadPath>(
  path: P,
  params?: ParamsOf<P>,
  options?: ReadOptions,
): PagedList<ItemOf<P>> {
  return useInfiniteQuery({
    queryKey: [path, params, "paged"],
    queryFn: ({ pageParam }) => read<Page<ItemOf<P>>>(path, params, { cursor: pageParam || null }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    // The list would otherwise blink at each letter of a search.
    placeholderData: isSearch(params) ? keepPreviousData : undefined,
    select: joinPages<ItemOf<P>>,
    ...options,
  })
}
