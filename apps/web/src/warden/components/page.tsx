import type { ReactElement, ReactNode } from "react"

interface PageProps {
  subtitle?: string
  actions?: ReactNode
  children: ReactNode
}

export function Page({ subtitle, actions, children }: PageProps): ReactElement {
  return (
    <main className="mx-auto flex min-h-screen max-w-2xl flex-col px-4 print:block print:min-h-0 print:max-w-none print:p-0">
      <header className="flex flex-wrap items-center gap-2 py-2">
        <div className="min-w-0 flex-[1_1_9rem]">
          <h1 className="text-lg/snug font-bold">Fire roll call</h1>
          <p className="text-sm text-muted-foreground">{subtitle}</p>
        </div>
        <div className="flex gap-2 print:hidden">{actions}</div>
      </header>
      {children}
    </main>
  )
}
