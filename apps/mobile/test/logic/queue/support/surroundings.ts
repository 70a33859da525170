import { joinTabs } from "@/services/device/other-tabs"

/** What the queue is given on a phone with one copy of the app, no log and no limit on its time. */
export const plainSurroundings = () => ({
  tabs: joinTabs(""),
  note: () => {},
  keepAwake: (work: () => Promise<void>) => work(),
  reloadRecords: async () => {},
})
