import type { ReactElement, ReactNode } from "react"
import { useCaller } from "../../session/caller"
import { Screen } from "../../ui/layout"

const TABS = {
  Staff: "/company",
  Keys: "/company/keys",
  Retention: "/company/retention",
  "Access log": "/company/access-log",
}

export function CompanyScreen(props: { actions?: ReactNode; children: ReactNode }): ReactElement {
  return <Screen title="Company" about={useCaller().companyName} tabs={TABS} {...props} />
}
