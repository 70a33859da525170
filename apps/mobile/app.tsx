import "./global.css"
import { PortalHost } from "@rn-primitives/portal"
import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { CrashGuard } from "@/components/crash-guard"
import { AccountContext } from "@/hooks/use-account"
import { SignedInStack } from "@/navigation/signed-in-stack"
import { SignInScreen } from "@/screens/sign-in"
import { TroubleScreen } from "@/screens/trouble"
import { catchUp, followPhoneEvents } from "@/services/lifecycle"
import { session } from "@/services/session/session"

function SessionScreens(): ReactElement | null {
  const current = useStore(session)
  if (current.is === "opening") return null
  if (current.is === "unreadable")
    return <TroubleScreen title="The app can't read its storage" onRetry={() => void catchUp()} />
  if (current.is === "signed-out") return <SignInScreen endedByServer={current.byServer} />
  const { account } = current
  return (
    <AccountContext key={account.workerId} value={account}>
      <QueryClientProvider client={account.records.client}>
        <SignedInStack />
        <PortalHost />
      </QueryClientProvider>
    </AccountContext>
  )
}

export function App(): ReactElement {
  useEffect(() => followPhoneEvents(), [])
  return (
    <SafeAreaProvider>
      <View className="flex-1 bg-background">
        <StatusBar style="auto" />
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
