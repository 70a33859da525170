import type { CrewChanges } from "@cwc/domain"
import type { ReactElement } from "react"
import { api, byId } from "../../api/client"
import { useList } from "../../api/queries"
import { useRecordId, useSearchFilter } from "../../lib/address"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { SearchFilter, Toolbar } from "../../ui/filters"
import { pickedWorkersSchema, WorkerPicker } from "../people/worker-picker"
import { WorkerTable } from "../people/workers"
import { SiteScreen } from "./site-screen"

export function CrewPage(): ReactElement {
  const siteId = useRecordId()
  const search = useSearchFilter()
  const list = useList("/admin/workers", {
    query: { siteId, search, active: "true", order: "name" },
  })
  const change = (body: Partial<CrewChanges>): Promise<unknown> =>
    api.POST("/admin/sites/{id}/crew", { ...byId(siteId), body })
  return (
    <SiteScreen>
      {(site) => (
        <>
          <Toolbar
            actions={
              <FormButton
                label="Add to the crew"
                schema={pickedWorkersSchema}
                values={{ workerIds: [] }}
                submitLabel="Add"
                onSubmit={({ workerIds }) => change({ add: workerIds })}
                done="Added to the crew."
              >
                <WorkerPicker />
              </FormButton>
            }
          >
            <SearchFilter />
          </Toolbar>
          <WorkerTable
            list={list}
            empty={[
              search ? "Nobody in the crew matches" : "Nobody is in the crew",
              "Add the workers who may check in here.",
            ]}
            actions={({ id, fullName }) => (
              <ConfirmButton
                label="Take off"
                title={`Take ${fullName} off the crew?`}
                done="Taken off the crew."
                run={() => change({ remove: [id] })}
              >
                They will no longer be able to check in at {site.name}. Their records stay.
              </ConfirmButton>
            )}
          />
        </>
      )}
    </SiteScreen>
  )
}
