const NARROWEST_IN_EMS = 16

/** Marks the page while few words fit on a line. A media query misses some phones' text settings. */
export function watchForLargeText(): void {
  const root = document.documentElement
  new ResizeObserver(() => {
    const ems = root.clientWidth / parseFloat(getComputedStyle(root).fontSize)
    requestAnimationFrame(() => root.classList.toggle("large-text", ems < NARROWEST_IN_EMS))
  }).observe(root)
}
