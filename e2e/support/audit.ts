import type { Page } from "@playwright/test"
import axe from "axe-core"

const THEMES = ["light", "dark"] as const

/** What axe rates serious or critical, in either theme. */
export async function graveViolations(page: Page): Promise<string[]> {
  const faults: string[] = []
  await page.evaluate(axe.source)
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme })
    await settle(page)
    const { violations } = await page.evaluate<axe.AxeResults>(
      "axe.run({ resultTypes: ['violations'] })",
    )
    const grave = violations.filter(({ impact }) => impact === "serious" || impact === "critical")
    faults.push(...grave.map(({ id, nodes }) => `${colorScheme}: ${id} at ${nodes[0]?.html}`))
  }
  return faults
}

/** Waits for layout, and for any pressed look or fade to finish. */
export async function settle(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      !document.querySelector(":is(button, [role=radio], [role=switch]):active")?.checkVisibility(),
  )
  await page.evaluate(async () => {
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished))
  })
}

function findSmallTargets(): string[] {
  const controls =
    "button, a, input, textarea, [role=button], [role=switch], [role=radio], [role=tab]"
  return [...document.querySelectorAll<HTMLElement>(controls)]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .map((control) => control.closest("label") ?? control)
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
    .map((control) => `under 48: ${control.ariaLabel ?? control.textContent}`)
}

/** Text that pokes out of something which hides it, and that no scrolling would bring into view. */
function findCutText(): string[] {
  const faults: string[] = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  for (let text = walker.nextNode(); text; text = walker.nextNode()) {
    const holder = text.parentElement!
    if (
      !text.textContent?.trim() ||
      !holder.checkVisibility() ||
      holder.closest("[aria-hidden=true]")
    )
      continue
    const isForScreenReaders = getComputedStyle(holder).clipPath === "inset(50%)"
    if (isForScreenReaders) continue
    const range = document.createRange()
    range.selectNode(text)
    const box = range.getBoundingClientRect()
    const scrolls = { x: false, y: false }
    for (let frame: HTMLElement | null = holder; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(frame)
      const edge = frame.getBoundingClientRect()
      scrolls.x ||= overflowX === "auto"
      // A scroller squeezed to a sliver can't be read either.
      scrolls.y ||=
        overflowY === "auto" && (edge.height >= 96 || frame.scrollHeight <= edge.height + 1)
      const isScreen = position === "fixed" || frame === document.body
      const cutAcross =
        (isScreen || overflowX !== "visible") &&
        !scrolls.x &&
        (box.left < edge.left - 1 || box.right > edge.right + 1)
      const cutBelow =
        (isScreen || overflowY !== "visible") && !scrolls.y && box.bottom > edge.bottom + 4
      if (cutAcross || cutBelow) faults.push(`cut off: ${text.textContent}`)
      if (cutAcross || cutBelow || isScreen) break
    }
  }
  return faults
}

/** Nothing tells a worker that a question scrolls, so its answers must all be in view. */
function findHiddenAnswers(): string[] {
  return [...document.querySelectorAll<HTMLElement>("[role=alertdialog] button")]
    .filter((answer) => {
      const dialog = answer.closest("[role=alertdialog]")!
      // Buttons that scroll with the question, such as a time's steps, aren't its answers.
      if (dialog.querySelector("div[tabindex='0']")?.contains(answer)) return false
      const edge = Math.min(innerHeight, dialog.getBoundingClientRect().bottom)
      return answer.getBoundingClientRect().bottom > edge + 1
    })
    .map((answer) => `below the fold: ${answer.textContent}`)
}

/** Runs `look` at 320 wide with the text at 200%, then puts the page back. */
export async function withLargeText<T>(page: Page, look: () => Promise<T>): Promise<T> {
  const usual = page.viewportSize()!
  const setRootFont = (size: string) =>
    page.evaluate((value) => void (document.documentElement.style.fontSize = value), size)
  await page.setViewportSize({ width: 320, height: 640 })
  await setRootFont("200%")
  await settle(page)
  const result = await look()
  await setRootFont("")
  await page.setViewportSize(usual)
  return result
}

export const findCutOff = async (page: Page): Promise<string[]> => [
  ...(await page.evaluate(findCutText)),
  ...(await page.evaluate(findHiddenAnswers)),
]

export async function auditScreen(page: Page): Promise<string[]> {
  return [
    ...(await graveViolations(page)),
    ...(await page.evaluate(findSmallTargets)),
    ...(await withLargeText(page, () => findCutOff(page))),
  ]
}
