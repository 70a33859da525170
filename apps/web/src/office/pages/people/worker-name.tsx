import { idSchema } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { Link } from "react-router"
import { useRecord } from "../../api/queries"
import { useFilter, useSetFilters } from "../../lib/address"
import { PushButton } from "../../ui/buttons"
import { Muted } from "../../ui/layout"
import { Notice } from "../../ui/status"

/** A table's cell for whoever a record is about. */
export function workerCell(
  record: { workerId: string; fullName: string; trade: string },
  to = `/people/${record.workerId}`,
): ReactElement {
  return (
    <>
      <Link to={to}>{record.fullName}</Link>
      <Muted>{record.trade}</Muted>
    </>
  )
}

export const useWorkerFilter = (): string | undefined => useFilter("workerId", idSchema)

/** Says so when a link from a worker's record has narrowed a list to them. */
export function OneWorkerNotice(): ReactNode {
  const id = useWorkerFilter() ?? ""
  const setFilters = useSetFilters()
  const worker = useRecord("/admin/workers/{id}", { path: { id } }, { enabled: id !== "" })
  return (
    id && (
      <Notice
        action={<PushButton onClick={() => setFilters({ workerId: "" })}>Show everyone</PushButton>}
      >
        Showing only {worker.data?.fullName ?? "one worker"}.
      </Notice>
    )
  )
}
