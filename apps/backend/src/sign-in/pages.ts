import { APP_NAME } from "@cwc/domain"
import * as z from "zod"
import { browserScriptRoute } from "../http/browser-script"
import type { Download } from "../http/download"
import { html, type Markup, page, stylesheet } from "../http/html"
import { defineRoute, type Route } from "../http/route"
import { backToClient } from "./client"
import type { SignIn } from "./context"
import { LOGO } from "./logo"
import { SIGN_IN_PATHS } from "./paths"

const style = stylesheet("sign-in/page.css")

export function noticePage(title: string, advice: string, action: Markup = html``): Download {
  const body = html`<main>
    ${LOGO}
    <section>
      <h1>${title}</h1>
      <p class="muted">${advice}</p>
    </section>
    ${action}
  </main>`
  return page(title, body, style)
}

export function refusedRequestPage(): Download {
  return noticePage("That sign-in link isn't valid", `Open ${APP_NAME} and sign in from there.`)
}

function signInPage(cancelUrl: string): Download {
  const body = html`<main>
    ${LOGO}
    <form id="address-step" novalidate hidden>
      <h1>Sign in</h1>
      <p class="muted">Use the address that your employer invited.</p>
      <label for="address">E-mail address</label>
      <input id="address" type="email" autocomplete="email" aria-describedby="address-error" />
      <p id="address-error" role="alert"></p>
      <button class="button">Continue</button>
    </form>
    <form id="code-step" novalidate hidden>
      <h1>Check your e-mail</h1>
      <p id="progress" class="muted" role="status"></p>
      <label for="code">Code</label>
      <input
        id="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        aria-describedby="code-error"
      />
      <p id="code-error" role="alert"></p>
      <button class="button">Sign in</button>
      <button id="resend" class="button secondary" type="button">Send a new code</button>
    </form>
    <section id="employer-step" hidden>
      <h1 tabindex="-1">Choose your employer</h1>
      <p class="muted">More than one has invited you. Each sees only your work for them.</p>
      <div id="employers"></div>
      <p role="alert"></p>
    </section>
    <section id="done-step" hidden>
      <h1 tabindex="-1">Code accepted</h1>
      <p class="muted">The app should open by itself.</p>
      <a id="return" class="button">Return to the app</a>
    </section>
    <noscript><p class="notice warning">Turn JavaScript on to sign in.</p></noscript>
    <a id="cancel" class="button quiet" href="${cancelUrl}">Cancel and go back</a>
  </main>`
  return page(
    "Sign in",
    body,
    html`${style}
      <script defer src="${SIGN_IN_PATHS.script}"></script>`,
  )
}

export function pageRoutes({ publicUrl, requests }: SignIn): Route[] {
  const showPage = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.page,
    callers: [],
    summary: "The page where a worker enters their code",
    hidden: true,
    query: z.object({ request: z.string().default("") }),
    async handle({ query, reply }) {
      const request = await requests.open(query.request)
      if (!request) {
        reply.code(400)
        return refusedRequestPage()
      }
      return signInPage(backToClient(publicUrl, request, { error: "access_denied" }))
    },
  })
  const script = "sign-in/browser/main.js"
  return [showPage, browserScriptRoute(SIGN_IN_PATHS.script, script)]
}
