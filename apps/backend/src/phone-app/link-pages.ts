import {
  APP_NAME,
  APP_SCHEME,
  GATE_PATH,
  GET_APP_PATH,
  INVITE_PATH,
  inviteTokenIn,
  type Translate,
  type Translator,
  WORDING,
} from "@cwc/domain"
import * as z from "zod"
import { browserScriptRoute } from "../http/browser-script"
import type { Download } from "../http/download"
import { html, type Markup } from "../http/html"
import { translatorOf } from "../http/request-language"
import { defineRoute, type Route } from "../http/route"
import { noticePage } from "../sign-in/pages"
import type { PhoneAppSettings } from "./settings"

// These pages look nothing up, so a stranger or a mail scanner learns nothing and spoils nothing.

const GATE_SCRIPT_PATH = `${GATE_PATH}/script.js`

function linkButton(label: string, href: string | undefined, weight = "secondary"): Markup {
  return href ? html`<a class="button ${weight}" href="${href}">${label}</a>` : html``
}

function storeButtons(
  t: Translate,
  { ANDROID_STORE_URL, IOS_STORE_URL }: PhoneAppSettings,
): Markup {
  return html`${linkButton(t("Get the Android app"), ANDROID_STORE_URL)}
  ${linkButton(t("Get the iPhone app"), IOS_STORE_URL)}`
}

export function hasStoreLinks(settings: PhoneAppSettings): boolean {
  return Boolean(settings.ANDROID_STORE_URL ?? settings.IOS_STORE_URL)
}

function invitationPage(
  { t, language }: Translator,
  token: string,
  settings: PhoneAppSettings,
): Download {
  const inApp = `${APP_SCHEME}://${INVITE_PATH}/${token}`
  const inBrowser = settings.WEB_APP ? `/#/${INVITE_PATH}/${token}` : undefined
  if (inBrowser && !hasStoreLinks(settings)) {
    return noticePage(
      language,
      t("You're invited"),
      t("Sign in to check in at the gate. There is nothing to download from a store."),
      html`${linkButton(t("Continue in this browser"), inBrowser, "main")}
        <section>
          <p class="muted">${t("Has your employer already put the app on this phone?")}</p>
        </section>
        ${linkButton(t("Open the app"), inApp)}`,
    )
  }
  return noticePage(
    language,
    t("You're invited"),
    t(
      "Open the app to sign in. If nothing happens, install {{app}} on your phone, then open this link again.",
      { app: APP_NAME },
    ),
    html`${linkButton(t("Open the app"), inApp, "main")} ${storeButtons(t, settings)}
    ${linkButton(t("Continue in this browser"), inBrowser)}`,
  )
}

function waysToGetTheApp(t: Translate, settings: PhoneAppSettings): Markup {
  return html`${storeButtons(t, settings)}
  ${linkButton(t("Continue in this browser"), settings.WEB_APP ? "/" : undefined)}`
}

export function invitationRoute(settings: PhoneAppSettings): Route {
  return defineRoute({
    method: "GET",
    url: `/${INVITE_PATH}/:token`,
    callers: [],
    summary: "Leads from an invite link to the app",
    hidden: true,
    params: z.object({ token: z.string() }),
    async handle({ params, request }) {
      const translator = translatorOf(request)
      const { t, language } = translator
      const token = inviteTokenIn(`/${INVITE_PATH}/${params.token}`)
      if (token) return invitationPage(translator, token, settings)
      return noticePage(
        language,
        t("That link is incomplete"),
        t("You can still sign in to {{app}} with the address that this link was sent to.", {
          app: APP_NAME,
        }),
        waysToGetTheApp(t, settings),
      )
    },
  })
}

function fixedPageRoute(
  url: string,
  summary: string,
  page: (translator: Translator) => Download,
): Route {
  return defineRoute({
    method: "GET",
    url,
    callers: [],
    summary,
    hidden: true,
    handle: async ({ request }) => page(translatorOf(request)),
  })
}

export function getAppRoute(settings: PhoneAppSettings, url = GET_APP_PATH): Route {
  const page = ({ t, language }: Translator): Download =>
    noticePage(
      language,
      t("Get the phone app"),
      t("It can sign you out when you leave the site. You need an invitation from your employer."),
      waysToGetTheApp(t, settings),
    )
  return fixedPageRoute(url, "Says where to get the app", page)
}

/** What a poster opens when the web app is off and the phone has not handed the link to the app. */
export function gatePageRoutes(settings: PhoneAppSettings): Route[] {
  const page = ({ t, language }: Translator): Download =>
    noticePage(
      language,
      t("Check in with the app"),
      t(
        "This poster is for workers who use {{app}}. If you have no invitation, ask your employer to invite you.",
        { app: APP_NAME },
      ),
      html`<p id="rejection" class="notice danger" role="alert" hidden>${t(WORDING.wrongSite)}</p>
        <a id="open-app" class="button" href="${APP_SCHEME}://">${t("Open the app")}</a>
        ${storeButtons(t, settings)}
        <script defer src="${GATE_SCRIPT_PATH}"></script>`,
    )
  return [
    fixedPageRoute(GATE_PATH, "Hands a poster's link to the phone app", page),
    browserScriptRoute(GATE_SCRIPT_PATH, "phone-app/browser/main.js"),
  ]
}
