import { calendarDateSchema } from "@cwc/domain"
import type { ReactElement } from "react"
import { useFieldArray, type UseFieldArrayReturn } from "react-hook-form"
import * as z from "zod"
import { typedHoursSchema } from "../../lib/typed-hours"
import { MenuField } from "../../ui/fields"
import { useSiteNames } from "../sites/site-names"
import { HoursField } from "./hours-field"

export const entriesSchema = z.array(
  z.object({
    date: z.string().min(1, "Choose a day.").pipe(calendarDateSchema),
    siteId: z.string().min(1, "Choose a site."),
    hours: typedHoursSchema,
  }),
)

export function useEntries(): UseFieldArrayReturn<{ entries: z.input<typeof entriesSchema> }> {
  return useFieldArray({ name: "entries" })
}

/** A form's `entries`: a day, a site and hours on each row. */
export function EntryRows({
  rows,
  dayField,
}: {
  rows: { id: string }[]
  dayField: (name: string) => ReactElement
}): ReactElement[] {
  const sites = { "": "Choose…", ...useSiteNames() }
  return rows.map(({ id }, index) => (
    <div
      key={id}
      role="group"
      aria-label={`Entry ${index + 1}`}
      className="grid grid-cols-2 gap-2 border-b border-divider pb-3 sm:grid-cols-3"
    >
      {dayField(`entries.${index}.date`)}
      <HoursField name={`entries.${index}.hours`} label="Hours" />
      <div className="max-sm:col-span-2">
        <MenuField name={`entries.${index}.siteId`} label="Site" options={sites} />
      </div>
    </div>
  ))
}
