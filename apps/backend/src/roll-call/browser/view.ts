import { formatInstant, londonDate } from "@cwc/domain"
import { type Entry, GROUPS, isStale, matches, type Roll, serverTime, tally } from "./roll"
import { ageLine, describe, STALE_WARNING, summaryOf, warningsOf } from "./wording"

export function element<Kind extends HTMLElement = HTMLElement>(id: string): Kind {
  return document.getElementById(id) as Kind
}

/** Writing the same words again would make a screen reader repeat them. */
function setText(target: Element, text: string): void {
  if (target.textContent !== text) target.textContent = text
}

function showText(id: string, text: string): void {
  setText(element(id), text)
  element(id).hidden = !text
}

function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Node[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties)
  created.append(...children)
  return created
}

type DrawRow = (entry: Entry, counting: boolean, today: number) => HTMLLIElement

function newRow(workerId: string): DrawRow {
  const box = create("input", { type: "checkbox", value: workerId })
  const name = create("b", {})
  const facts = create("small", {})
  const caution = create("small", { className: "caution" })
  const row = create("li", {}, create("label", {}, box, create("span", {}, name, facts, caution)))
  let drawn = ""
  return (entry, counting, today) => {
    box.checked = Boolean(entry.tickedAt)
    box.disabled = !counting
    row.classList.toggle("ticked", box.checked)
    // Formatting thousands of times on every tap would be felt on a cheap phone.
    const content = JSON.stringify([entry, today])
    if (content === drawn) return row
    drawn = content
    const lines = describe(entry, today)
    setText(name, entry.report.fullName)
    setText(facts, lines.facts)
    setText(caution, lines.caution)
    return row
  }
}

/** Rows are kept from one list to the next, so that a refresh swallows no tap and moves no focus. */
const rows = new Map<string, DrawRow>()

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
  const counting = roll.startedAt !== null
  const today = Date.parse(`${londonDate(serverTime(roll, now))}T12:00Z`)

  for (const group of GROUPS) {
    const listed = roll.entries.filter((entry) => entry.group === group)
    const drawnRows = listed.map((entry) => {
      const { workerId } = entry.report
      const draw = rows.get(workerId) ?? newRow(workerId)
      rows.set(workerId, draw)
      if (!entry.tickedAt) putAway.delete(workerId)
      const row = draw(entry, counting, today)
      // A search finds hidden people too, or "is she out?" would seem to have no answer.
      const shown = search ? matches(entry, search) : !isPutAway(entry)
      row.classList.toggle("filtered-out", !shown)
      return row
    })
    arrange(element(group), drawnRows)
    setText(element(`${group}-count`), `(${tally(roll, group).total})`)
    const noneFound = Boolean(search) && !listed.some((entry) => matches(entry, search))
    element(group).parentElement?.classList.toggle("filtered-out", noneFound)
  }
  const nobody = search && !roll.entries.some((entry) => matches(entry, search))
  showText("no-match", nobody ? `Nobody listed matches “${search}”.` : "")
  showControls(roll)
}

/** Everything that changes as time passes. */
export function showStatus(roll: Roll, now: number, survivesReload: boolean): void {
  const { headline, detail, tone } = summaryOf(roll, now)
  const stale = isStale(roll, now)
  const warnings = warningsOf(roll, now)
  if (!survivesReload) warnings.push("This browser isn't saving the list. Don't reload the page.")

  showText("problem", "")
  element("roll").hidden = false
  showText("site", roll.siteName)
  showText("headline", headline)
  element("headline").dataset.tone = tone
  showText("detail", detail)
  showText("confirm-summary", `${headline}.`)
  showText("age", ageLine(roll, now))
  element("age").classList.toggle("stale", stale)
  setText(element("stale"), stale ? `The list is out of date. ${STALE_WARNING}` : "")
  showText("warnings", warnings.join("\n"))
  showText("printed", `List as at ${formatInstant(roll.generatedAt)}. ${STALE_WARNING}`)
  showText("expiry", `This link works until ${formatInstant(roll.linkExpiresAt)}.`)
}

/** Replaces the whole roll with a message, leaving no name in the page. */
export function showProblem(message: string): void {
  rows.clear()
  for (const group of GROUPS) element(group).replaceChildren()
  element<HTMLDialogElement>("confirm-end").close()
  element("roll").hidden = true
  showText("site", "")
  showText("problem", message)
  element("problem").classList.add("danger")
}
