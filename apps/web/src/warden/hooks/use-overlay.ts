import { useCallback, useEffect, useState } from "react"

export interface Overlay<Shown> {
  shown: Shown | undefined
  open: (shown: Shown) => void
  close: () => void
}

/** Whatever covers the list. It has a history entry, so that Android's back button closes it. */
export function useOverlay<Shown>(): Overlay<Shown> {
  const [shown, setShown] = useState<Shown>()
  const close = useCallback(() => setShown(undefined), [])
  const open = useCallback((next: Shown) => {
    if (history.state !== "overlay") history.pushState("overlay", "")
    setShown(next)
  }, [])
  useEffect(() => {
    addEventListener("popstate", close)
    return () => removeEventListener("popstate", close)
  }, [close])
  return { shown, open, close }
}
