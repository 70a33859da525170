import { SECOND_MS } from "@cwc/domain"

/** How often an open period or claim looks for the employer's changes. */
export const DETAIL_REFRESH_MS = 10 * SECOND_MS
