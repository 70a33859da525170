import clsx from "clsx"
import { type KeyboardEvent, type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { ActionButton } from "../../shared/action-button"

interface SheetProps {
  title: string
  closeLabel?: string
  /** Puts it at the top, clear of the keyboard. */
  hasFields?: boolean
  onClose: () => void
  children: ReactNode
}

/** A modal panel. Safari before 15.4 has no dialog element. */
export function Sheet({
  title,
  closeLabel = "Cancel",
  hasFields,
  onClose,
  children,
}: SheetProps): ReactElement {
  const panel = useRef<HTMLDivElement>(null)
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null
    const first = panel.current?.querySelector("input") ?? panel.current
    first?.focus()
    return () => opener?.focus({ preventScroll: true })
  }, [])

  function handleKey(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === "Escape") onClose()
    if (event.key !== "Tab") return
    event.preventDefault()
    const stops = [...event.currentTarget.querySelectorAll<HTMLElement>("input, button:enabled")]
    if (event.shiftKey) stops.reverse()
    stops[(stops.indexOf(event.target as HTMLElement) + 1) % stops.length]?.focus()
  }

  return (
    <div className="fixed inset-0 z-20 flex flex-col overflow-y-auto overscroll-contain bg-scrim p-2 print:hidden">
      <div
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onKeyDown={handleKey}
        className={clsx(
          "mx-auto flex w-full max-w-md shrink-0 flex-col gap-3 rounded-sheet border border-divider bg-card p-4 outline-none",
          !hasFields && "mt-auto",
        )}
      >
        <h2 className="text-xl font-bold">{title}</h2>
        {children}
        <ActionButton weight="quiet" onClick={onClose}>
          {closeLabel}
        </ActionButton>
      </div>
    </div>
  )
}
