import "./global.css"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { CrashGuard } from "@/components/crash-guard"
import { AppSaver, InstallFirst } from "@/components/device/browser-parts"
import { SignedInScreens } from "@/components/device/signed-in-screens"
import { SignInScreen } from "@/screens/sign-in"
import { TroubleScreen } from "@/screens/trouble"
import { catchUp, followPhoneEvents } from "@/services/lifecycle"
import { session } from "@/services/session/session"

function SessionScreens(): ReactElement | null {
  const current = useStore(session)
  if (current.is === "opening") return null
  if (current.is === "unreadable")
    return <TroubleScreen title="The app can't read its storage" onRetry={() => void catchUp()} />
  if (current.is === "signed-out") {
    return (
      <InstallFirst>
        <SignInScreen endedByServer={current.ended} />
      </InstallFirst>
    )
  }
  const { account } = current
  return <SignedInScreens key={account.workerId} account={account} />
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
            fallback={(retry) => <TroubleScreen title="Something went wrong" onRetry={retry} />}
          >
            <SessionScreens />
          </CrashGuard>
        </View>
      </View>
    </SafeAreaProvider>
  )
}
