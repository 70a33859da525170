import { html, type Markup, page, stylesheet } from "../http/html"
import { SCRIPT_PATH } from "./browser/paths"
import type { Group } from "./browser/roll"

function section(group: Group, title: string, explanation: string): Markup {
  return html`<section aria-labelledby="${group}-title">
    <h2 id="${group}-title">${title} <span id="${group}-count"></span></h2>
    <p class="muted">${explanation}</p>
    <ul id="${group}"></ul>
  </section>`
}

export const rollCallPage = page(
  "Fire roll call",
  html`<main>
      <header>
        <div>
          <h1>Fire roll call</h1>
          <p id="site"></p>
        </div>
        <div id="actions" class="screen-only" hidden>
          <button id="end" class="button secondary" aria-label="End roll call">End</button>
          <button id="print" class="button secondary">Print</button>
        </div>
      </header>
      <p id="problem" class="notice" role="status">Loading the list…</p>
      <div id="roll" hidden>
        <div class="summary">
          <div role="status">
            <p id="headline"></p>
            <p id="detail"></p>
          </div>
          <p id="age" class="screen-only"></p>
          <div class="filters screen-only">
            <input
              id="search"
              type="search"
              aria-label="Find a name"
              placeholder="Find a name"
              autocomplete="off"
              spellcheck="false"
            />
            <button id="hide-ticked" class="button secondary"></button>
          </div>
        </div>
        <p id="printed" class="print-only"></p>
        <p id="stale" class="unseen" role="alert"></p>
        <p id="warnings" class="notice warning" role="alert" hidden></p>
        <p id="no-match" class="notice screen-only" hidden></p>
        ${section("onSite", "On site", "Checked in and not checked out.")}
        ${section("justLeft", "May be on site", "Left in the last 15 minutes, or may have come back.")}
        ${section("notSeen", "Assigned, not seen", "A phone with no signal may not have reported. Ask their crew.")}
        <p class="muted">
          Visitors and anyone who didn't scan in are not counted. <span id="expiry"></span>
        </p>
        <div id="start-bar" class="screen-only">
          <button id="start" class="button">Start roll call</button>
          <p id="hint" class="notice">Tap each person you can see is safe.</p>
        </div>
      </div>
    </main>
    <dialog id="confirm-end" aria-labelledby="confirm-title">
      <form method="dialog">
        <h2 id="confirm-title">End the roll call?</h2>
        <p><b id="confirm-summary"></b> Ending it clears every tick.</p>
        <button class="button" autofocus>Keep going</button>
        <button id="really-end" class="button secondary">End and clear ticks</button>
      </form>
    </dialog>`,
  html`${stylesheet("roll-call/page.css")} ${stylesheet("roll-call/print.css")}
    <script type="module" src="${SCRIPT_PATH}"></script>`,
)
