import { adminNoteSchema, calendarDateSchema, formatInstant } from "@cwc/domain"
import clsx from "clsx"
import type { ReactElement, ReactNode } from "react"
import * as z from "zod"
import { useFilter, useSearchFilter } from "../../lib/address"
import { DateFilter, Filters, MenuFilter, SearchFilter } from "../../ui/filters"
import { Muted, PANEL, Prose, Screen, Section } from "../../ui/layout"
import { OneWorkerNotice, useWorkerFilter } from "../people/worker-name"

export function PayScreen(props: { actions?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Screen
      title="Pay"
      tabs={{ "Draft hours": "/pay", "Sent hours": "/pay/hours", Claims: "/pay/claims" }}
      {...props}
    />
  )
}

export function usePayFilters(): Partial<Record<"search" | "workerId" | "from" | "to", string>> {
  return {
    search: useSearchFilter(),
    workerId: useWorkerFilter(),
    from: useFilter("from", calendarDateSchema),
    to: useFilter("to", calendarDateSchema),
  }
}

export function PayFilters({
  state,
  states,
}: {
  state?: string
  states: Record<string, string>
}): ReactElement {
  const { from, to } = usePayFilters()
  return (
    <>
      <Filters>
        <SearchFilter />
        <MenuFilter name="state" label="Show" value={state} options={{ "": "All", ...states }} />
        <DateFilter name="from" label="From" value={from} />
        <DateFilter name="to" label="To" value={to} />
      </Filters>
      <OneWorkerNotice />
    </>
  )
}

export const noteSchema = z.object({ adminNote: adminNoteSchema })

export interface HistoryStep {
  at: string
  by?: string
  what: string
  words?: string
}

export function StepHistory({ steps }: { steps: HistoryStep[] }): ReactElement {
  return (
    <Section title="History">
      <ol className={clsx(PANEL, "divide-y divide-divider")}>
        {steps.map(({ at, by, what, words }, index) => (
          <li key={index} className="py-3">
            <p className="font-semibold">
              {what}
              <Muted>
                {formatInstant(at)}
                {by && ` by ${by}`}
              </Muted>
            </p>
            {words && <Prose>{words}</Prose>}
          </li>
        ))}
      </ol>
    </Section>
  )
}
