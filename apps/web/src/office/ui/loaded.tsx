import { formatInstant } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { isRefusal } from "../api/client"
import { PushButton } from "./buttons"
import { Notice } from "./status"

interface LoadedProps<Data> {
  query: {
    data: Data | undefined
    error: Error | null
    dataUpdatedAt: number
    refetch: () => unknown
  }
  children: (data: Data) => ReactNode
}

/** Shows what was read, or that it is on its way, or why it isn't. Old data shows its age. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { error } = query
  const data = isRefusal(error) ? undefined : query.data
  if (data === undefined && !error) {
    return (
      <div role="progressbar" aria-label="Loading" className="flex flex-col gap-2">
        <div className="h-14 rounded-card bg-muted" />
        <div className="h-14 rounded-card bg-muted opacity-60" />
      </div>
    )
  }
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          action={<PushButton onClick={() => query.refetch()}>Try again</PushButton>}
        >
          {error.message}
          {data !== undefined &&
            ` This is how things stood at ${formatInstant(query.dataUpdatedAt)}.`}
        </Notice>
      )}
      {data !== undefined && children(data)}
    </>
  )
}
