import { type Page, pageSchema } from "@cwc/domain"
import type { Api } from "@/services/api/client"
import { type RecordOf, type ResourceName, RESOURCES } from "./resources"

/** One request's worth of a list, or all of it where the phone keeps it whole. */
export async function fetchRecords<Name extends ResourceName>(
  api: Api,
  name: Name,
  signal: AbortSignal,
  cursor?: string,
): Promise<Page<RecordOf<Name>>> {
  const { path, schema, keep, filters } = RESOURCES[name]
  if (keep === "one") return { items: [await api.get(path, schema, signal)], nextCursor: null }

  const query = new URLSearchParams({
    ...filters,
    ...(keep === "all" ? {} : { limit: String(keep) }),
    ...(cursor ? { cursor } : {}),
  })
  const page = await api.get(`${path}?${query.toString()}`, pageSchema(schema), signal)
  if (keep !== "all" || !page.nextCursor) return page
  const rest = await fetchRecords(api, name, signal, page.nextCursor)
  return { items: [...page.items, ...rest.items], nextCursor: null }
}
