import { systemClock } from "@/lib/clock"
import { type Api, createApi } from "@/services/api/client"
import { type AttendanceService, createAttendanceService } from "@/services/attendance/attendance"
import { type AutoSignOut, startAutoSignOut } from "@/services/attendance/auto-sign-out"
import { type RollCallWatch, watchRollCall } from "@/services/attendance/roll-call-watch"
import { createDecisionLog, type DecisionLog } from "@/services/decision-log"
import { withBackgroundTime } from "@/services/device/background-time"
import { files } from "@/services/device/files"
import { keyValue } from "@/services/device/key-value"
import { joinTabs } from "@/services/device/other-tabs"
import { SERVER_URL } from "@/services/device/server-address"
import { type Drafts, openDrafts } from "@/services/drafts/drafts"
import { dropSubmittedDrafts, returnToDraft } from "@/services/drafts/hand-over"
import { givingWay } from "@/services/queue/giving-way"
import { openQueue, type Queue } from "@/services/queue/queue"
import { sendWhenServerReturns } from "@/services/queue/server-return"
import { cacheFolderOf, type CacheFolder } from "@/services/records/cache-folder"
import { createDownloads, type Downloads } from "@/services/records/downloads"
import { fetchRecords } from "@/services/records/fetch-records"
import { type LostWork, watchForLostWork } from "@/services/records/lost-work"
import { openRecords, type ReadFromServer, type Records } from "@/services/records/records"

/** Everything that belongs to the signed-in worker. Screens and background tasks share the one. */
export interface Account {
  workerId: string
  api: Api
  cache: CacheFolder
  log: DecisionLog
  records: Records
  downloads: Downloads
  queue: Queue
  drafts: Drafts
  attendance: AttendanceService
  rollCall: RollCallWatch
  lostWork: LostWork
  autoSignOut: AutoSignOut
  close(): Promise<void>
}

export function connect(token?: string, onSignedOut?: () => void): Api {
  return createApi({
    origin: SERVER_URL,
    token,
    onSignedOut,
    clock: systemClock,
    fetch: (url, init) => fetch(url, init),
  })
}

/** Reads the disk and nothing else, so it works from a cold start with no signal. */
export async function openAccount(workerId: string, api: Api): Promise<Account> {
  const closing = new AbortController()
  const cache = cacheFolderOf(workerId, closing.signal)
  const log = createDecisionLog(cache, files)
  // Home refreshes as it comes back into view, which is just when a check-in is setting off.
  // The site list doesn't wait: someone at a gate may need it to get in.
  const fromServer: ReadFromServer = (name, cancelled) =>
    name === "sites"
      ? fetchRecords(api, name, cancelled)
      : givingWay(queue.state, cancelled, (signal) => fetchRecords(api, name, signal))
  const records = await openRecords(fromServer, cache)
  const tabs = joinTabs(workerId)
  const drafts = await openDrafts({ keyValue, files, tabs }, workerId)
  const queue = await openQueue({
    workerId,
    api,
    keyValue,
    files,
    clock: systemClock,
    tabs,
    note: log.note,
    keepAwake: withBackgroundTime,
    reloadRecords: records.reload,
    onRecord: records.accept,
    saveRecords: records.saveAccepted,
    async onRefused(action, fileName) {
      if (action.kind === "submitClaim") await returnToDraft(drafts, action, fileName)
      // A refusal often means that what the phone holds is out of date.
      void records.client.invalidateQueries()
    },
  })
  await dropSubmittedDrafts(drafts, queue, records)
  sendWhenServerReturns(queue, records)
  const rollCall = await watchRollCall({ queue, records, cache, tabs, note: log.note })
  const lostWork = await watchForLostWork({ queue, records, cache, tabs })
  const attendance = createAttendanceService(queue, records)
  const autoSignOut = startAutoSignOut(attendance, log.note)
  const download = (url: string): Promise<Uint8Array> =>
    givingWay(queue.state, closing.signal, (signal) => api.download(url, signal))

  return {
    workerId,
    api,
    cache,
    log,
    records,
    downloads: createDownloads(download, cache),
    queue,
    drafts,
    attendance,
    rollCall,
    lostWork,
    autoSignOut,
    async close() {
      closing.abort()
      await Promise.allSettled([queue.close(), autoSignOut.stop()])
      tabs.leave()
      records.client.clear()
    },
  }
}
