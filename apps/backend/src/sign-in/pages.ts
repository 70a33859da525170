import { APP_NAME, type Language, type Translator } from "@cwc/domain"
import * as z from "zod"
import { browserScriptRoute } from "../http/browser-script"
import type { Download } from "../http/download"
import { html, type Markup, page, stylesheet } from "../http/html"
import { translatorOf } from "../http/request-language"
import { defineRoute, type Route } from "../http/route"
import { backToClient } from "./client"
import type { ScriptWords } from "./code-schemas"
import type { SignIn } from "./context"
import { LOGO } from "./logo"
import { SIGN_IN_PATHS } from "./paths"

const style = stylesheet("sign-in/page.css")

export function noticePage(
  language: Language,
  title: string,
  advice: string,
  action: Markup = html``,
): Download {
  const body = html`<main>
    ${LOGO}
    <section>
      <h1>${title}</h1>
      <p class="muted">${advice}</p>
    </section>
    ${action}
  </main>`
  return page(title, body, style, language)
}

export function refusedRequestPage({ t, language }: Translator): Download {
  return noticePage(
    language,
    t("That sign-in link isn't valid"),
    t("Open {{app}} and sign in from there.", { app: APP_NAME }),
  )
}

function signInPage({ t, language }: Translator, cancelUrl: string): Download {
  const words: ScriptWords = {
    noSignal: t("Couldn't reach the server. Check your signal and try again."),
    ourFault: t("Something went wrong at our end. Try again."),
    sending: t("Sending your code…"),
    sent: t("We sent a 6-digit code to {{address}}", { address: "%s" }),
    sentAgain: t("We sent a new code to {{address}}", { address: "%s" }),
    notSent: t("If you already have a code, enter it."),
  }
  const body = html`<main id="sign-in" data-words="${JSON.stringify(words)}">
    ${LOGO}
    <form id="address-step" novalidate hidden>
      <h1>${t("Sign in")}</h1>
      <p class="muted">${t("Use the address that your employer invited.")}</p>
      <label for="address">${t("E-mail address")}</label>
      <input id="address" type="email" autocomplete="email" aria-describedby="address-error" />
      <p id="address-error" role="alert"></p>
      <button class="button">${t("Continue")}</button>
    </form>
    <form id="code-step" novalidate hidden>
      <h1>${t("Check your e-mail")}</h1>
      <p id="progress" class="muted" role="status"></p>
      <label for="code">${t("Code")}</label>
      <input
        id="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        aria-describedby="code-error"
      />
      <p id="code-error" role="alert"></p>
      <button class="button">${t("Sign in")}</button>
      <button id="resend" class="button secondary" type="button">${t("Send a new code")}</button>
    </form>
    <section id="employer-step" hidden>
      <h1 tabindex="-1">${t("Choose your employer")}</h1>
      <p class="muted">${t("More than one has invited you. Each sees only your work for them.")}</p>
      <div id="employers"></div>
      <p role="alert"></p>
    </section>
    <section id="done-step" hidden>
      <h1 tabindex="-1">${t("Code accepted")}</h1>
      <p class="muted">${t("The app should open by itself.")}</p>
      <a id="return" class="button">${t("Return to the app")}</a>
    </section>
    <noscript><p class="notice warning">${t("Turn JavaScript on to sign in.")}</p></noscript>
    <a id="cancel" class="button quiet" href="${cancelUrl}">${t("Cancel and go back")}</a>
  </main>`
  return page(
    t("Sign in"),
    body,
    html`${style}
      <script defer src="${SIGN_IN_PATHS.script}"></script>`,
    language,
  )
}

export function pageRoutes({ publicUrl, requests }: SignIn): Route[] {
  const showPage = defineRoute({
    method: "GET",
    url: SIGN_IN_PATHS.page,
    callers: [],
    summary: "The page where a worker enters their code",
    hidden: true,
    query: z.object({ request: z.string().default(""), ui_locales: z.string().optional() }),
    async handle({ query, reply }) {
      const translator = translatorOf(reply.request, query.ui_locales)
      const request = await requests.open(query.request)
      if (!request) {
        reply.code(400)
        return refusedRequestPage(translator)
      }
      return signInPage(translator, backToClient(publicUrl, request, { error: "access_denied" }))
    },
  })
  const script = "sign-in/browser/main.js"
  return [showPage, browserScriptRoute(SIGN_IN_PATHS.script, script)]
}
