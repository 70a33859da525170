import { idSchema } from "@cwc/domain"
import type { ReactElement } from "react"
import { useRecord } from "../../api/queries"
import { useFilter } from "../../lib/address"
import { MenuFilter } from "../../ui/filters"

/** The names of the sites that this role may see, by id. */
export function useSiteNames({ openOnly = false } = {}): Record<string, string> {
  const sites = useRecord("/admin/site-summaries").data?.items ?? []
  return Object.fromEntries(
    sites.filter(({ active }) => active || !openOnly).map(({ id, name }) => [id, name]),
  )
}

export const useSiteFilter = (): string | undefined => useFilter("siteId", idSchema)

export function SiteFilter(): ReactElement {
  return (
    <MenuFilter
      name="siteId"
      label="Site"
      value={useSiteFilter()}
      options={{ "": "All sites", ...useSiteNames() }}
    />
  )
}

/** Someone with one site never has to choose it. */
export function onlySiteOf(names: Record<string, string>): string | undefined {
  const [first, ...others] = Object.keys(names)
  return others.length === 0 ? first : undefined
}
