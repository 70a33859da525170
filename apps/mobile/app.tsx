import { StatusBar } from "expo-status-bar"
import { type ReactElement, useEffect, useState } from "react"
import "./global.css"
import { View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { CrashGuard } from "@/components/crash-guard"
import { AppSaver, InstallFirst } from "@/components/device/browser-parts"
import { SignedInScreens } from "@/components/device/signed-in-screens"
import { languageInUse, t } from "@/lib/words"
import { SignInScreen } from "@/screens/sign-in"
import { TroubleScreen } from "@/screens/trouble"
import { catchUp, followPhoneEvents } from "@/services/lifecycle"
import type { EndedSession } from "@/services/session/ended-session"
import { session } from "@/services/session/session"

function SignedOutScreens({ ended }: { ended: EndedSession | null }): ReactElement {
  const language = useStore(languageInUse)
  const [typed, setTyped] = useState("")
  return (
    <InstallFirst key={language}>
      <SignInScreen endedByServer={ended} typed={typed} onType={setTyped} />
    </InstallFirst>
  )
}

/** Keyed by language, because React Compiler would otherwise keep the words that it has cached. */
function SessionScreens(): ReactElement | null {
  const current = useStore(session)
  const language = useStore(languageInUse)
  if (current.is === "opening" || !language) return null
  if (current.is === "unreadable")
    return (
      <TroubleScreen title={t("The app can't read its storage")} onRetry={() => void catchUp()} />
    )
  if (current.is === "signed-out") return <SignedOutScreens ended={current.ended} />
  const { account } = current
  return <SignedInScreens key={`${account.workerId}/${language}`} account={account} />
}

export function App(): ReactElement {
  useEffect(() => followPhoneEvents(), [])
  return (
    <SafeAreaProvider>
      <View className="flex-1 bg-background">
        <StatusBar style="auto" />
        <AppSaver />
        <View role="main" className="w-full max-w-[560px] flex-1 self-center">
          <CrashGuard
            fallback={(retry) => (
              <TroubleScreen title={t("Something went wrong")} onRetry={retry} />
            )}
          >
            <SessionScreens />
          </CrashGuard>
        </View>
      </View>
    </SafeAreaProvider>
  )
}
