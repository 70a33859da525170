import {
  type AdminSite,
  APP_NAME,
  gateLink,
  LANGUAGES,
  PPE_NAMES,
  PPE_PICTURES,
  type PpeItem,
  type Translate,
  translatorFor,
} from "@cwc/domain"
import QRCode from "qrcode"
import type { Download } from "../http/download"
import { html, type Markup, page, stylesheet, trustedMarkup } from "../http/html"

const style = stylesheet("sites/poster.css")

/** One poster serves the whole crew, so it says everything in every language. */
function inEveryLanguage(say: (t: Translate) => string): Markup[] {
  return LANGUAGES.map(
    (language) => html`<span lang="${language}">${say(translatorFor(language).t)}</span>`,
  )
}

function instructions(): Markup[] {
  return LANGUAGES.map(translatorFor).map(
    ({ t, language }) =>
      html`<div lang="${language}">
        <ol>
          <li>${t("Scan this code with your camera or {{app}}.", { app: APP_NAME })}</li>
          <li>${t("Confirm the safety declaration and sign.")}</li>
        </ol>
        <p>
          <b>${t("Checking in puts you on the fire roll call.")}</b>
          ${t("If the app says you are not on it yet, or you can't check in, tell the site manager before entering.")}
        </p>
      </div>`,
  )
}

function ppeSigns(items: PpeItem[]): Markup {
  if (items.length === 0) return html``
  const signs = items.map(
    (item) =>
      html`<li>
        <svg viewBox="0 0 64 64" aria-hidden="true"><path d="${PPE_PICTURES[item]}" /></svg>
        ${inEveryLanguage((t) => t(PPE_NAMES[item]))}
      </li>`,
  )
  return html`<section class="ppe">
    <h2>${inEveryLanguage((t) => t("Wear on this site"))}</h2>
    <ul>
      ${signs}
    </ul>
  </section>`
}

function assemblySign(place: string | null): Markup {
  if (!place) return html``
  return html`<section class="assembly">
    <h2>${inEveryLanguage((t) => t("Fire assembly point"))}</h2>
    <p>${place}</p>
  </section>`
}

export async function gatePoster(site: AdminSite, publicUrl: string): Promise<Download> {
  // Level Q still reads with a quarter of the code under mud or glare.
  const code = await QRCode.toString(gateLink(publicUrl, site.qrToken), {
    type: "svg",
    errorCorrectionLevel: "Q",
  })
  return page(
    `Gate poster for ${site.name}`,
    html`<main>
      <header>
        <h1>${inEveryLanguage((t) => t("Check in here"))}</h1>
        <p class="site">${site.name}</p>
      </header>
      <div class="code" role="img" aria-label="The site's QR code">${trustedMarkup(code)}</div>
      <div class="instructions">${instructions()}</div>
      ${ppeSigns(site.requiredPpe)} ${assemblySign(site.assemblyPoint)}
    </main>`,
    style,
  )
}
