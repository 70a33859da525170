import { APP_NAME, type Language, LANGUAGE_FILES } from "@cwc/domain"
import escapeHtml from "escape-html"
import { readAsset } from "../paths"
import { Download } from "./download"

/** Text that is already safe to put in a page. Only `html` and `trustedMarkup` make one. */
class Markup {
  readonly source: string

  constructor(source: string) {
    this.source = source
  }
}
export type { Markup }

type Slot = Markup | string | number | readonly Markup[]

function render(slot: Slot): string {
  if (slot instanceof Markup) return slot.source
  return typeof slot === "object" ? slot.map(render).join("") : escapeHtml(String(slot))
}

/** A template whose values are escaped, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...slots: Slot[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...slots.map(render)))
}

/** For markup that our own code or a library drew, such as a QR code's SVG. */
export function trustedMarkup(source: string): Markup {
  return new Markup(source)
}

/** Reads a stylesheet to put inside a page, so that a saved or printed page keeps its look. */
export function stylesheet(name: string): Markup {
  return new Markup(`<style>${readAsset(name)}</style>`)
}

const baseStyle = stylesheet("http/page.css")

export function page(
  title: string,
  body: Markup,
  head: Markup = html``,
  language: Language = "en",
): Download {
  const { source } = html`<!doctype html>
    <html lang="${LANGUAGE_FILES[language].tag}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${APP_NAME}</title>
        ${baseStyle}${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`
  return new Download("text/html; charset=utf-8", source)
}
