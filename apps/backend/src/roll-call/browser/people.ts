import { londonDate } from "@cwc/domain"
import { element, setText, showText } from "../../http/browser/dom"
import { type Entry, GROUPS, type Roll, serverTime } from "./roll"
import { Row } from "./row"
import { matcherFor } from "./search"

/** Rows are kept from one list to the next, so that a refresh swallows no tap and moves no focus. */
const rows = new Map<string, Row>()

function arrange(list: HTMLElement, wanted: HTMLElement[]): void {
  const keep = new Set<Element>(wanted)
  for (const row of Array.from(list.children)) if (!keep.has(row)) row.remove()
  let next = list.firstElementChild
  for (const row of wanted) {
    if (row === next) next = row.nextElementSibling
    else list.insertBefore(row, next)
  }
}

/** Hidden only on request. A row that vanished when tapped would let a double tap tick the next. */
let putAway = new Set<string>()

const isPutAway = (entry: Entry): boolean => putAway.has(entry.report.workerId)

function allTickedArePutAway({ entries }: Roll): boolean {
  return entries.some(isPutAway) && entries.every((entry) => !entry.tickedAt || isPutAway(entry))
}

export function toggleTicked(roll: Roll): void {
  const ticked = allTickedArePutAway(roll) ? [] : roll.entries.filter((entry) => entry.tickedAt)
  putAway = new Set(ticked.map((entry) => entry.report.workerId))
}

function showControls(roll: Roll): void {
  const counting = roll.startedAt !== null
  // The hint takes the button's place, so that a double tap on Start ticks nobody beneath it.
  element("start").hidden = counting
  element("hint").hidden = !counting
  element("start-bar").hidden = roll.entries.some((entry) => entry.tickedAt)
  element("end").hidden = element("hide-ticked").hidden = !counting
  setText(element("hide-ticked"), allTickedArePutAway(roll) ? "Show ticked" : "Hide ticked")
}

export function showPeople(roll: Roll, now: number): void {
  const search = element<HTMLInputElement>("search").value.trim()
  const matches = matcherFor(search)
  const counting = roll.startedAt !== null
  const today = Date.parse(`${londonDate(serverTime(roll, now))}T12:00Z`)

  function rowFor(entry: Entry): Row {
    const { workerId } = entry.report
    const row = rows.get(workerId) ?? new Row()
    rows.set(workerId, row)
    row.draw(entry, counting, today)
    if (!entry.tickedAt) putAway.delete(workerId)
    // A search finds hidden people too, or "is she out?" would seem to have no answer.
    row.item.classList.toggle("filtered-out", search ? !matches(row.searchable) : isPutAway(entry))
    return row
  }

  let anyoneFound = false
  for (const group of GROUPS) {
    const listed = roll.entries.filter((entry) => entry.group === group).map(rowFor)
    const found = !search || listed.some((row) => matches(row.searchable))
    anyoneFound ||= found
    arrange(
      element(group),
      listed.map((row) => row.item),
    )
    setText(element(`${group}-count`), `(${listed.length})`)
    element(group).parentElement?.classList.toggle("filtered-out", !found)
  }
  showText("no-match", anyoneFound ? "" : `Nobody listed matches “${search}”.`)
  showControls(roll)
}

/** Leaves no name in the page. */
export function forgetPeople(): void {
  rows.clear()
  for (const group of GROUPS) element(group).replaceChildren()
}
