import { type InviteLookup, inviteTokenIn, signInStartSchema } from "@cwc/domain"
import { createStore } from "zustand/vanilla"
import { messageOf } from "@/lib/words"
import { whenReadyToSignIn } from "@/services/device/installing"
import { beginSignIn, finishSignIn } from "@/services/device/sign-in-browser"
import { connect } from "./account"
import { currentAccount, session, startSession } from "./session"

interface SignInProgress {
  /** A count, because the redirect can arrive as a link while the browser's own answer is awaited. */
  stepsUnderWay: number
  error: string | null
  /** An invite link was opened while someone was already signed in. */
  inviteIgnored: boolean
}

export const signInProgress = createStore<SignInProgress>(() => ({
  stepsUnderWay: 0,
  error: null,
  inviteIgnored: false,
}))

async function showingProgress(step: () => Promise<void>): Promise<void> {
  const count = (change: number): void =>
    signInProgress.setState(({ stepsUnderWay }) => ({ stepsUnderWay: stepsUnderWay + change }))
  signInProgress.setState({ error: null, inviteIgnored: false })
  count(1)
  await step().catch((error: unknown) => signInProgress.setState({ error: messageOf(error) }))
  count(-1)
}

async function finish(redirectUrl: string): Promise<void> {
  const signedIn = await finishSignIn(redirectUrl)
  if (signedIn) await startSession(signedIn)
}

export function signIn(lookup: InviteLookup): Promise<void> {
  return showingProgress(async () => {
    await whenReadyToSignIn()
    const start = await connect().post("/auth/invite/resolve", lookup, signInStartSchema)
    const redirectUrl = await beginSignIn(start)
    if (redirectUrl) await finish(redirectUrl)
  })
}

/** An invitation, or the way back from the sign-in page. No link can replace who is signed in. */
export async function followLink(url: string): Promise<void> {
  const inviteToken = inviteTokenIn(url)
  if (await currentAccount()) {
    if (inviteToken) signInProgress.setState({ inviteIgnored: true })
  } else if (session.getState().is === "signed-out") {
    await (inviteToken ? signIn({ inviteToken }) : showingProgress(() => finish(url)))
  }
}
