import { type ErrorBody, SECOND_MS } from "@cwc/domain"
import { element } from "../../http/browser/dom"
import type { WardenRollCall } from "../schema"
import { LIST_PATH, OFFLINE_SCRIPT_PATH, PAGE_PATH } from "./paths"
import { forgetPeople, showPeople, toggleTicked } from "./people"
import { ended, hasExpired, type Roll, started, withList, withTick } from "./roll"
import { showProblem, showStatus } from "./status"
import { openStore } from "./store"

const REFRESH_EVERY_MS = 10 * SECOND_MS
const GIVE_UP_AFTER_MS = 45 * SECOND_MS

const ASK_MANAGER = "Ask the site manager for the roll call."
const LINK_DEAD = `This link has expired, been revoked or been cut short. ${ASK_MANAGER}`
const NO_LIST = `Can't get the list, and this phone has no earlier copy. Still trying. ${ASK_MANAGER}`

// A link pasted into a message often picks up the full stop after it.
const secret = /[\w-]+/.exec(location.hash)?.[0] ?? ""
const store = openStore(secret)
let shown: Roll | null = null
let linkDead = false

function show(roll: Roll | null): void {
  shown = roll
  if (!roll) return
  showPeople(roll, Date.now())
  showStatus(roll, Date.now(), store.survivesReload())
}

function save(roll: Roll): void {
  store.write(roll)
  show(roll)
}

function change(update: (roll: Roll, now: number) => Roll): void {
  const roll = store.read() ?? shown
  if (roll) save(update(roll, Date.now()))
}

function forgetLink(): void {
  shown = null
  store.write(null)
  forgetPeople()
  showProblem(LINK_DEAD)
}

async function fetchList(): Promise<void> {
  const askedAt = Date.now()
  const response = await fetch(LIST_PATH, {
    headers: { authorization: `Bearer ${secret}` },
    signal: AbortSignal.timeout(GIVE_UP_AFTER_MS),
  })
  const body = (await response.json()) as WardenRollCall & Partial<ErrorBody>
  // Only our own refusal wipes the list. A Wi-Fi login page or a proxy's error must not.
  if (body.error?.code === "unauthorized") {
    linkDead = true
    forgetLink()
  } else {
    if (!response.ok) throw new Error(`The server answered ${response.status}`)
    save(withList(store.read() ?? shown, body, askedAt))
  }
}

let refreshing = false

async function refresh(): Promise<void> {
  if (refreshing || linkDead) return
  refreshing = true
  await fetchList().catch(() => {
    if (!shown) showProblem(NO_LIST)
  })
  refreshing = false
}

function passTime(): void {
  if (!shown) return
  if (hasExpired(shown, Date.now())) forgetLink()
  else showStatus(shown, Date.now(), store.survivesReload())
}

function tick({ target }: Event): void {
  const { value: workerId, checked } = target as HTMLInputElement
  change((roll, now) => withTick(roll, workerId, checked, now))
}

for (const list of Array.from(document.querySelectorAll("ul"))) list.onchange = tick
const search = element<HTMLInputElement>("search")
// So that the next name is typed over the last.
search.onclick = () => search.select()
search.oninput = () => {
  show(shown)
  // The first match goes just under the box, clear of the keyboard.
  element("roll").scrollIntoView()
}
element("hide-ticked").onclick = () => {
  if (shown) toggleTicked(shown)
  show(shown)
}
element("print").onclick = () => print()
element("start").onclick = () => {
  change(started)
  void refresh()
}
element("end").onclick = () => element<HTMLDialogElement>("confirm-end").showModal()
element("really-end").onclick = () => change(ended)

addEventListener("hashchange", () => location.reload())
addEventListener("storage", () => show(store.read() ?? shown))
addEventListener("online", () => void refresh())
document.addEventListener("visibilitychange", () => void refresh())
setInterval(() => void refresh(), REFRESH_EVERY_MS)
setInterval(passTime, SECOND_MS)

show(store.read())
void refresh()
// Absent in some in-app browsers, where all but a reload with no signal still works.
void navigator.serviceWorker?.register(OFFLINE_SCRIPT_PATH, { scope: PAGE_PATH })
