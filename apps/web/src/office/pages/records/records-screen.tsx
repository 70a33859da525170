import type { ReactElement, ReactNode } from "react"
import { useShares } from "../../session/caller"
import { Screen } from "../../ui/layout"

export function RecordsScreen(props: { actions?: ReactNode; children: ReactNode }): ReactElement {
  const tabs = { Visits: "/records", "Roll calls": useShares().sites && "/records/roll-calls" }
  return <Screen title="Site records" about="All times are UK times." tabs={tabs} {...props} />
}
