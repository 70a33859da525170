import { setText } from "../../http/browser/dom"
import type { Entry } from "./roll"
import { searchableText } from "./search"
import { describe } from "./wording"

function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Node[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties)
  created.append(...children)
  return created
}

/** One person's line. It does nothing unless they have changed, since there may be thousands. */
export class Row {
  private readonly box = create("input", { type: "checkbox" })
  private readonly name = create("b", {})
  private readonly facts = create("small", {})
  private readonly caution = create("small", { className: "caution" })
  private drawn: { entry: Entry; today: number } | undefined
  searchable = ""
  readonly item = create(
    "li",
    {},
    create("label", {}, this.box, create("span", {}, this.name, this.facts, this.caution)),
  )

  draw(entry: Entry, counting: boolean, today: number): void {
    this.box.checked = Boolean(entry.tickedAt)
    if (this.box.disabled === counting) this.box.disabled = !counting
    if (this.drawn?.today === today && isSame(this.drawn.entry, entry)) {
      this.drawn.entry = entry
      return
    }
    this.drawn = { entry, today }
    this.searchable = searchableText(entry.report)
    this.box.value = entry.report.workerId
    this.item.classList.toggle("ticked", this.box.checked)
    const { facts, caution } = describe(entry, today)
    setText(this.name, entry.report.fullName)
    setText(this.facts, facts)
    setText(this.caution, caution)
  }
}

/** A tick leaves the other entries as they were. A refresh replaces them all with copies. */
function isSame(one: Entry, other: Entry): boolean {
  return one === other || JSON.stringify(one) === JSON.stringify(other)
}
