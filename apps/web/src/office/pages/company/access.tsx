import { type StaffAccess, staffAccessSchema, type StaffRole } from "@cwc/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { MenuField, TicksField } from "../../ui/fields"
import { Muted } from "../../ui/layout"
import { ROLE_NAMES } from "../../wording"
import { useSiteNames } from "../sites/site-names"

const ROLE_HINTS: Record<StaffRole, string> = {
  owner: "Sees and does everything, including staff, keys and erasure.",
  site_manager: "Sees only their own sites, with those crews, records and documents. No pay.",
  payroll: "Sees names, times, hours and claims. No positions, signatures or cards.",
}

/** Sites that were ticked before another role was chosen are dropped. */
export const accessSchema = staffAccessSchema
  .refine(({ role, siteIds }) => role !== "site_manager" || siteIds.length > 0, {
    path: ["siteIds"],
    error: "Choose at least one site.",
  })
  .transform(({ role, siteIds }) => ({ role, siteIds: role === "site_manager" ? siteIds : [] }))

export const LEAST_ACCESS: StaffAccess = { role: "site_manager", siteIds: [] }

/** A form's `access`. */
export function AccessFields(): ReactElement {
  const role: StaffRole = useWatch({ name: "access.role" })
  const sites = useSiteNames()
  return (
    <>
      <MenuField name="access.role" label="Role" options={ROLE_NAMES} hint={ROLE_HINTS[role]} />
      {role === "site_manager" && (
        <TicksField name="access.siteIds" label="Sites" options={sites} />
      )}
    </>
  )
}

export function AccessSummary({ role, siteIds }: StaffAccess): ReactElement {
  const sites = useSiteNames()
  return (
    <>
      {ROLE_NAMES[role]}
      <Muted>{siteIds.map((id) => sites[id]).join(", ")}</Muted>
    </>
  )
}
