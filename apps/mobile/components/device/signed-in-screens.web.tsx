// Installs the loader of further scripts.
import "expo"
import { useEffect } from "react"
import { ActivityIndicator } from "react-native"
import { createStore, useStore } from "zustand"
import { useColour } from "@/hooks/use-colour"
import { t } from "@/lib/words"
import { TroubleScreen } from "@/screens/trouble"
import type * as Phone from "./signed-in-screens"

const download = createStore<{ Screens?: typeof Phone.SignedInScreens; failed?: true }>(() => ({}))

function load(): void {
  import("@/navigation/signed-in-app").then(
    ({ SignedInApp }) => download.setState({ Screens: SignedInApp }),
    () => download.setState({ failed: true }),
  )
}

// Once the script is saved on the phone it costs no signal, so it loads while the account opens.
if (navigator.serviceWorker?.controller) load()

/** A script of its own, so that sign-in shows sooner. Suspense would hold it back for 300 ms. */
export const SignedInScreens: typeof Phone.SignedInScreens = ({ account }) => {
  const { Screens, failed } = useStore(download)
  const colour = useColour("muted-foreground")
  useEffect(() => load(), [])
  if (Screens) return <Screens account={account} />
  if (failed)
    return (
      <TroubleScreen
        title={t("The app needs signal to finish loading")}
        onRetry={() => location.reload()}
      />
    )
  return (
    <ActivityIndicator aria-label={t("Loading")} size="large" color={colour} className="flex-1" />
  )
}
