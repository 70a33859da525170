import { useNavigate, useParams, useSearchParams } from "react-router"
import * as z from "zod"

/** A filter from the page's address. One that makes no sense counts as not given. */
export function useFilter<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  const [params] = useSearchParams()
  return schema.safeParse(params.get(name)).data
}

export function useChoice<Key extends string>(
  name: string,
  choices: Record<Key, unknown>,
): Key | undefined {
  return useFilter(
    name,
    z.custom<Key>((given) => Object.hasOwn(choices, String(given))),
  )
}

export const useSearchFilter = (): string | undefined =>
  useFilter("search", z.string().trim().min(1))

/** Filters live in the address, so that each view can be bookmarked. */
export function useSetFilters(): (changes: Record<string, string>) => void {
  const navigate = useNavigate()
  return (changes) => {
    const given = { ...Object.fromEntries(new URLSearchParams(location.search)), ...changes }
    const search = String(new URLSearchParams(Object.entries(given).filter(([, value]) => value)))
    void navigate({ search }, { replace: true, preventScrollReset: true })
  }
}

/** The id of the record that the address names. */
export const useRecordId = (): string => useParams().id ?? ""
