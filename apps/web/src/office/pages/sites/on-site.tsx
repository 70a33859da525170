import { describeSource, formatRecent, londonTime } from "@cwc/domain"
import type { ReactElement } from "react"
import { api, byId, type Schemas } from "../../api/client"
import { LIVE, useRecord } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { counted } from "../../lib/counted"
import { ConfirmButton } from "../../ui/dialogs"
import { Muted, Row, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Pill } from "../../ui/status"
import { Table } from "../../ui/table"
import { workerCell } from "../people/worker-name"
import { NO_VISITORS, visitorCell } from "../records/visitors"
import { SiteScreen } from "./site-screen"

function sinceCell(stay: { since: string; enteredBy?: string; overdue: boolean }): ReactElement {
  return (
    <>
      <Row>
        {formatRecent(stay.since, Date.now())}
        {stay.overdue && <Pill is={["Overdue", "danger"]} />}
      </Row>
      {stay.enteredBy && <Muted>{describeSource("entered", stay.enteredBy)}</Muted>}
    </>
  )
}

export function OnSitePage(): ReactElement {
  const id = useRecordId()
  const present = useRecord("/admin/sites/{id}/roll-call", { path: { id } }, LIVE)
  const signOut = (visitorId: string): Promise<unknown> =>
    api.POST("/admin/sites/{id}/departures", {
      ...byId(id),
      body: { visitorId, clientId: crypto.randomUUID(), at: new Date().toISOString() },
    })
  return (
    <SiteScreen>
      {() => (
        <Loaded query={present}>
          {({ onSite, visitors, generatedAt }) => (
            <>
              <Section
                title={`${counted(onSite.length, "worker")} on site`}
                about={`As at ${londonTime(generatedAt)}. In a fire, use a warden's link: it works with no signal.`}
              >
                <Table
                  label="Workers on site"
                  items={onSite}
                  keyOf={({ workerId }) => workerId}
                  empty={["Nobody is checked in", "Workers appear here when they scan the poster."]}
                  columns={{
                    Name: (worker) => workerCell(worker, `/records/visits/${worker.attendanceId}`),
                    Since: sinceCell,
                  }}
                />
              </Section>
              <Section title={counted(visitors.length, "visitor")}>
                <Table
                  label="Visitors on site"
                  items={visitors}
                  keyOf={({ visitorId }) => visitorId}
                  empty={NO_VISITORS}
                  columns={{ Name: visitorCell, Since: sinceCell }}
                  actions={({
                    visitorId,
                    fullName,
                  }: Schemas["RollCallList"]["visitors"][number]) => (
                    <ConfirmButton
                      label="Sign out"
                      title={`Has ${fullName} left?`}
                      done="Signed out."
                      run={() => signOut(visitorId)}
                    >
                      This takes them off the fire roll call.
                    </ConfirmButton>
                  )}
                />
              </Section>
            </>
          )}
        </Loaded>
      )}
    </SiteScreen>
  )
}
