import { SECOND_MS } from "@cwc/domain"
import { forgetIfExpired } from "./dead-link"
import type { Phone } from "./phone"
import type { PhoneState } from "./store"

/** A tap is painted before the request that it calls for is made. */
const PAINT_FIRST_MS = 100
const HIDDEN_PAUSE_MS = 10 * SECOND_MS

/** Runs `work` again after each pause. The function returned cuts a pause short. */
function repeat(work: () => Promise<void>, pauseMs: () => number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let busy = false
  let hurried = false

  async function run(): Promise<void> {
    hurried = busy
    if (busy) return
    clearTimeout(timer)
    busy = true
    try {
      await work()
    } finally {
      busy = false
      timer = setTimeout(run, hurried ? 0 : pauseMs())
    }
  }

  void run()
  return () => void setTimeout(run, PAINT_FIRST_MS)
}

export function keepInTouch(phone: Phone): void {
  const { store, view } = phone
  const seconds = (counting: number, idle: number) => () =>
    document.hidden ? HIDDEN_PAUSE_MS : (view().running ? counting : idle) * SECOND_MS

  const hurryList = repeat(phone.syncList, seconds(5, 10))
  const hurryMarks = repeat(phone.syncMarks, seconds(1, 3))

  let before: PhoneState = store.read()
  let alarmAt = view().rollCall?.startedAt
  store.subscribe(() => {
    const { unsentMarks, gateEntries } = store.read()
    if (unsentMarks.length > 0 && unsentMarks.length !== before.unsentMarks.length) hurryMarks()
    if (gateEntries.length > before.gateEntries.length) hurryList()
    before = store.read()
    const startedAt = view().rollCall?.startedAt
    if (startedAt !== alarmAt) hurryList()
    alarmAt = startedAt
  })

  function hurryBoth(): void {
    hurryList()
    hurryMarks()
  }
  addEventListener("online", hurryBoth)
  document.addEventListener("visibilitychange", hurryBoth)
  addEventListener("storage", () => store.reload())
  setInterval(() => forgetIfExpired(store, phone.now()), SECOND_MS)
}
