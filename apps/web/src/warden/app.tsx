import { type AlarmKind, reportOn, ROLL_CALL_LAPSE_MS } from "@cwc/domain"
import { type ReactElement, useMemo } from "react"
import { Notice } from "./components/notice"
import { Page } from "./components/page"
import { useOfflineCopy } from "./hooks/use-offline-copy"
import { useOverlay } from "./hooks/use-overlay"
import { usePhone } from "./hooks/use-phone"
import type { Phone } from "./phone/phone"
import type { Troubles } from "./phone/store"
import { CountingScreen } from "./screens/counting-screen"
import { ReportScreen } from "./screens/report-screen"
import { WaitingScreen } from "./screens/waiting-screen"

const ASK_MANAGER = "Ask the site manager for the roll call."

function problemOf({ linkDead, listUnreachable }: Troubles): string | undefined {
  if (linkDead) return `This link has expired, been revoked or been cut short. ${ASK_MANAGER}`
  if (!listUnreachable) return undefined
  return `Can't get the list, and this phone has no earlier copy. Still trying. ${ASK_MANAGER}`
}

export function App({ phone }: { phone: Phone }): ReactElement {
  const moment = usePhone(phone)
  const copy = useOfflineCopy()
  const report = useOverlay<{ until: number }>()
  const { people, rollCall, running } = moment.view
  const siteName = moment.state.list?.site.name
  const finished = useMemo(
    () => (rollCall && !running && siteName ? reportOn(rollCall, siteName, people) : undefined),
    [rollCall, running, siteName, people],
  )
  // Left open in a pocket, a drill's "0 missing" would be the first thing seen at the next alarm.
  const openReport = (): void => report.open({ until: moment.now + ROLL_CALL_LAPSE_MS })

  function end(kind: AlarmKind): void {
    phone.end(kind)
    openReport()
  }

  if (!moment.state.list) {
    const problem = problemOf(moment.state)
    return (
      <Page>
        <Notice tone={problem ? "danger" : "plain"} role="status">
          {problem ?? "Loading the list…"}
        </Notice>
      </Page>
    )
  }
  if (running)
    return <CountingScreen {...moment} phone={phone} copy={copy} rollCall={running} onEnd={end} />
  if (finished && report.shown && moment.now < report.shown.until)
    return <ReportScreen {...moment} finished={finished} onClose={report.close} />
  return (
    <WaitingScreen
      {...moment}
      phone={phone}
      copy={copy}
      finished={finished}
      onReport={openReport}
    />
  )
}
