import { LOGO_PATH } from "@cwc/domain"
import { html } from "../http/html"

/** The app's mark on its tile. */
export const LOGO = html`<div class="logo" aria-hidden="true">
  <svg viewBox="-12 -12 88 88">
    <path fill="currentColor" fill-rule="evenodd" d="${LOGO_PATH}" />
  </svg>
</div>`
