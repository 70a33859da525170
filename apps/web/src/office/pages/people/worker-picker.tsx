import clsx from "clsx"
import { type ReactElement, useState } from "react"
import * as z from "zod"
import { readWholeList, useList } from "../../api/queries"
import { PushButton, TaskButton } from "../../ui/buttons"
import { FieldGroup } from "../../ui/fields"
import { Filters, MenuControl, TypedControl } from "../../ui/filters"
import { Muted, PANEL, Row } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Ticks } from "../../ui/ticks"
import { useSiteNames } from "../sites/site-names"

export const pickedWorkersSchema = z.object({
  workerIds: z.array(z.string()).min(1, "Choose at least one worker."),
})

/** A form's `workerIds`. Those who are ticked stay chosen through later searches. */
export function WorkerPicker(): ReactElement {
  const [search, setSearch] = useState("")
  const [siteId, setSiteId] = useState("")
  const sites = useSiteNames()
  const query = {
    search: search.trim() || undefined,
    siteId: siteId || undefined,
    active: "true",
    order: "name",
  } as const
  const list = useList("/admin/workers", { query })
  async function withAllMatches(chosen: string[]): Promise<string[]> {
    const matches = await readWholeList("/admin/workers", { query })
    return [...new Set([...chosen, ...matches.map(({ id }) => id)])]
  }
  return (
    <>
      <Filters>
        <TypedControl type="search" label="Name or trade" value={search} onChange={setSearch} />
        <MenuControl
          label="From"
          options={{ "": "Everyone", ...sites }}
          value={siteId}
          onChange={setSiteId}
        />
      </Filters>
      <FieldGroup name="workerIds" label="Workers">
        {({ value, onChange }) => (
          <>
            <div className={clsx(PANEL, "mb-3 h-64 overflow-y-auto py-2")}>
              <Loaded query={list}>
                {(workers) =>
                  workers.length === 0 ? (
                    <Muted>Nobody matches. New workers are added under People.</Muted>
                  ) : (
                    <Ticks
                      options={workers.map(({ id, fullName, trade }) => [
                        id,
                        `${fullName}, ${trade}`,
                      ])}
                      chosen={value}
                      onChange={onChange}
                    />
                  )
                }
              </Loaded>
              {list.hasNextPage && (
                <PushButton onClick={() => list.fetchNextPage()}>Show more</PushButton>
              )}
            </div>
            <Row>
              <TaskButton run={() => withAllMatches(value).then(onChange)}>
                Choose all that match
              </TaskButton>
              <PushButton onClick={() => onChange([])}>Clear</PushButton>
              <Muted>{value.length} chosen</Muted>
            </Row>
          </>
        )}
      </FieldGroup>
    </>
  )
}
