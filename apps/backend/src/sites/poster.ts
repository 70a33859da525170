import { APP_NAME } from "@cwc/domain"
import QRCode from "qrcode"
import type { Download } from "../http/download"
import { html, page, stylesheet, trustedMarkup } from "../http/html"

const style = stylesheet("sites/poster.css")

export async function gatePoster(site: { name: string; qrToken: string }): Promise<Download> {
  // Level Q still reads with a quarter of the code under mud or glare.
  const code = await QRCode.toString(site.qrToken, { type: "svg", errorCorrectionLevel: "Q" })
  return page(
    `Gate poster for ${site.name}`,
    html`<main>
      <header>
        <h1>Check in here</h1>
        <p class="site">${site.name}</p>
      </header>
      <div class="code" role="img" aria-label="The site's QR code">${trustedMarkup(code)}</div>
      <ol>
        <li>Open <b>${APP_NAME}</b>.</li>
        <li>Tap <b>Scan to check in</b> and scan this code.</li>
        <li>Confirm the safety declaration and sign.</li>
      </ol>
      <footer>
        <b>Checking in puts you on the fire roll call.</b> If the app says you are not on it yet, or
        you can't check in, tell the site manager before entering.
      </footer>
    </main>`,
    style,
  )
}
