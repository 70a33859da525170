import { SECOND_MS, WORDING } from "@cwc/domain"
import { useRef, useState } from "react"
import { messageOf, t, whenItWas } from "@/lib/words"
import {
  type GateCodeMatch,
  type GatePass,
  matchGateCode,
  oldPosterHint,
} from "@/services/attendance/gate-code"
import { mayBeForgotten, type Visit } from "@/services/attendance/visit"
import { haptics } from "@/services/device/haptics"
import { useAccount } from "./use-account"
import { useMe } from "./use-me"

/** A camera reports the same code many times a second. A rejected one is judged again after this. */
const REJECTION_REST_MS = 5 * SECOND_MS

export type ScanState =
  | { is: "looking" }
  | { is: "checking" }
  | { is: "rejected"; message: string; detail?: string }
  | { is: "already-on-site" | "on-another-site"; pass: GatePass; visit: Visit }

export interface GateScanner {
  state: ScanState
  handleScan(text: string): void
  reject(message: string): void
}

function likelyCause(match: GateCodeMatch): string | undefined {
  if (match.is === "unknown") return oldPosterHint()
  if (match.is !== "unknown-offline") return undefined
  if (!match.listedAt) return t("No signal, and your site list hasn't been downloaded yet.")
  const when = whenItWas(match.listedAt, Date.now())
  return `${t("No signal. Your site list was last updated {{when}}.", { when })} ${oldPosterHint()}`
}

/** Whether the worker has already signed for this shift. */
function isSignedFor(visit: Visit): boolean {
  return visit.checkInSource !== "entered" && !mayBeForgotten(visit, Date.now())
}

/** Handles one scan at a time, and keeps scanning after a rejection. */
export function useGateScanner(
  onPass: (pass: GatePass) => void,
  isShowing: () => boolean,
): GateScanner {
  const { records, attendance } = useAccount()
  const me = useMe()
  const [state, setState] = useState<ScanState>({ is: "looking" })
  const latched = useRef(false)
  const lastRejected = useRef({ text: "", at: 0 })

  function reject(message: string, detail?: string): void {
    haptics.failure()
    setState({ is: "rejected", message, detail })
    latched.current = false
  }

  function admit(pass: GatePass): void {
    const visit = attendance.openVisit()
    haptics.success()
    if (visit && visit.siteId !== pass.site.id) setState({ is: "on-another-site", pass, visit })
    else if (visit && isSignedFor(visit)) setState({ is: "already-on-site", pass, visit })
    else onPass(pass)
  }

  async function judge(text: string): Promise<void> {
    const match = await matchGateCode(records, text)
    if (!isShowing()) return
    if (match.is === "site" && !me?.deletionRequestedAt) return admit(match.pass)
    lastRejected.current = { text, at: Date.now() }
    if (match.is === "site") reject(t(WORDING.deletionStopsCheckIn))
    else reject(t(WORDING.wrongSite), likelyCause(match))
  }

  function handleScan(text: string): void {
    const isRepeat = text === lastRejected.current.text
    const isResting = isRepeat && Math.abs(Date.now() - lastRejected.current.at) < REJECTION_REST_MS
    if (latched.current || isResting) return
    latched.current = true
    if (!isRepeat) setState({ is: "checking" })
    judge(text).catch((error: unknown) => reject(messageOf(error)))
  }

  return { state, handleScan, reject }
}
