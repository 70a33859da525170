import { setTimeout as pause } from "node:timers/promises"
import { SECOND_MS } from "@cwc/domain"
import pLimit from "p-limit"

// However many are stuck, they hold one connection between them.
const inTurn = pLimit(1)

/** For bookkeeping that mustn't hold up or fail a fire roll call. After a second it carries on alone. */
export async function writeAside(
  write: () => Promise<unknown>,
  onFailure: (error: unknown) => void,
): Promise<void> {
  await Promise.race([inTurn(write).catch(onFailure), pause(SECOND_MS, null, { ref: false })])
}
