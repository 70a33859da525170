import type { ReactElement, ReactNode } from "react"

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="sticky bottom-0 -mx-4 mt-auto flex flex-wrap gap-2 border-t border-divider bg-background px-4 py-2 *:flex-[1_1_8rem] print:hidden">
      {children}
    </div>
  )
}
