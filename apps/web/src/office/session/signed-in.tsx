import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { type ReactElement, useState } from "react"
import { useLocation, useNavigate } from "react-router"
import { isRefusal } from "../api/client"
import { useRecord } from "../api/queries"
import { Shell } from "../shell"
import { Confirmations } from "../ui/confirmations"
import { showModal } from "../ui/dialogs"
import { Loaded } from "../ui/loaded"
import { CallerContext } from "./caller"
import { SignIn } from "./sign-in"
import { saveSession, type Session, useSession } from "./store"

function newCache(): QueryClient {
  // Requests are tried even when the browser says it is offline, so that a failure is shown.
  const networkMode = "always"
  const retry = (failures: number, error: Error): boolean => failures < 1 && !isRefusal(error)
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, retry, refetchOnReconnect: true },
      mutations: { networkMode },
    },
  })
}

function Office(): ReactElement {
  return (
    <Loaded query={useRecord("/admin/me")}>
      {(caller) => (
        <CallerContext value={caller}>
          <Shell />
        </CallerContext>
      )}
    </Loaded>
  )
}

/** Sign-in takes the page's place without changing its address, so a bookmark survives it. */
function Gate({ session }: { session: Session | null }): ReactElement {
  const [cache] = useState(newCache)
  const { hash, pathname, search } = useLocation()
  const navigate = useNavigate()
  const invited = new URLSearchParams(hash.slice(1)).get("email")
  const signIn = (
    <SignIn
      key={invited}
      email={invited ?? session?.email ?? ""}
      onDone={() => void navigate({ pathname, search }, { replace: true, flushSync: true })}
    />
  )
  const isIn = session && !invited
  return (
    <QueryClientProvider client={cache}>
      {isIn ? <Office /> : signIn}
      {isIn && session.lapsed && (
        <dialog
          ref={showModal}
          onClose={() => saveSession(null)}
          onCancel={(event) => event.preventDefault()}
          aria-label="Sign in again"
          className="size-full max-h-none max-w-none bg-background text-foreground"
        >
          {signIn}
        </dialog>
      )}
      <Confirmations />
    </QueryClientProvider>
  )
}

export function SignedIn(): ReactElement {
  const session = useSession()
  // The key drops all that was read as another person or company.
  return <Gate key={`${session?.email} ${session?.companyId}`} session={session} />
}
