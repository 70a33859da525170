const WITHIN_MS = 400
const WITHIN_PX = 24

/** The second half of a double tap would land on whatever the first had just put in its place. */
export function ignoreDoubleTaps(): void {
  let last: MouseEvent | undefined
  function guard(tap: MouseEvent): void {
    const isFromKeyboard = tap.detail === 0
    if (isFromKeyboard || !(tap.target as Element).closest("button")) return
    const isRepeat =
      last &&
      tap.timeStamp - last.timeStamp < WITHIN_MS &&
      Math.hypot(tap.clientX - last.clientX, tap.clientY - last.clientY) < WITHIN_PX
    if (isRepeat) {
      tap.stopPropagation()
      tap.preventDefault()
    } else {
      last = tap
    }
  }
  addEventListener("click", guard, { capture: true })
  addEventListener("input", () => (last = undefined))
}
