import type { SiteChanges } from "@cwc/domain"
import { api, byId } from "../../api/client"
import { readRecord } from "../../api/queries"
import type { OfficeSite } from "./site-screen"

export const changeSite = (
  { id }: OfficeSite,
  body: SiteChanges & { expected?: Partial<OfficeSite> },
): Promise<unknown> => api.PATCH("/admin/sites/{id}", { ...byId(id), body })

interface SiteEdit<Values> {
  values: Values
  reread: () => Promise<Values>
  onSubmit: (body: SiteChanges) => Promise<unknown>
}

/** A form's props for editing part of a site without undoing anyone else's change to it. */
export function editOf<Values>(
  site: OfficeSite,
  valuesOf: (site: OfficeSite) => Values,
): SiteEdit<Values> {
  let lastRead = site
  return {
    values: valuesOf(site),
    async reread() {
      lastRead = await readRecord("/admin/sites/{id}", { path: { id: site.id } })
      return valuesOf(lastRead)
    },
    onSubmit(body) {
      const replaced = Object.entries(lastRead).filter(([name]) => name in body)
      return changeSite(site, { ...body, expected: Object.fromEntries(replaced) })
    },
  }
}
