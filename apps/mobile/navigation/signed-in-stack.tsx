import { APP_NAME, type Language } from "@cwc/domain"
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { useUniwind } from "uniwind"
import { WithRollCallAlerts } from "@/components/roll-call/alerts"
import { useAccount } from "@/hooks/use-account"
import { useColour } from "@/hooks/use-colour"
import { useLocationOffer } from "@/hooks/use-location-offer"
import { appLanguage } from "@/lib/words"
import { AddCertificationScreen } from "@/screens/add-certification"
import { CardScreen } from "@/screens/card"
import { ClaimScreen } from "@/screens/claim"
import { DeclarationScreen } from "@/screens/declaration"
import { DisputeScreen } from "@/screens/dispute"
import { DocumentScreen } from "@/screens/document"
import { FileScreen } from "@/screens/file"
import { LocationPromptScreen } from "@/screens/location-prompt"
import { PeriodScreen } from "@/screens/period"
import { ScanScreen } from "@/screens/scan"
import { SigningHistoryScreen } from "@/screens/signing-history"
import { YourDataScreen } from "@/screens/your-data"
import type { Account } from "@/services/session/account"
import type { StackRoutes } from "./routes"
import { Tabs } from "./tabs"

const Stack = createNativeStackNavigator<StackRoutes>()

const places = new WeakMap<Account, { language: Language; state: InitialState | undefined }>()

/** A change of language remounts every screen, and leaves the worker where they were. */
function placeBeforeChange(account: Account): InitialState | undefined {
  const place = places.get(account)
  return place?.language === appLanguage() ? undefined : place?.state
}

function useNavigationTheme(): Theme {
  const background = useColour("background")
  const text = useColour("foreground")
  return {
    dark: useUniwind().theme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      background,
      card: background,
      text,
      primary: text,
      border: useColour("divider"),
      notification: useColour("danger"),
    },
  }
}

export function SignedInStack(): ReactElement | null {
  const account = useAccount()
  const container = useNavigationContainerRef()
  const theme = useNavigationTheme()
  const offerLocation = useLocationOffer()
  if (offerLocation === undefined) return null
  const routes = [{ name: "Tabs" }, ...(offerLocation ? [{ name: "LocationPrompt" }] : [])]
  const keepPlace = (): void =>
    void places.set(account, { language: appLanguage(), state: container.getRootState() })
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      initialState={placeBeforeChange(account) ?? { routes }}
      onReady={keepPlace}
      onStateChange={keepPlace}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      {/* A swipe back would steal the first stroke of a signature. */}
      <Stack.Navigator
        layout={({ children }) => <WithRollCallAlerts>{children}</WithRollCallAlerts>}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="LocationPrompt" component={LocationPromptScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} options={{ animation: "none" }} />
        <Stack.Screen
          name="Declaration"
          component={DeclarationScreen}
          options={{ animation: "none", gestureEnabled: false }}
        />
        <Stack.Screen name="File" component={FileScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="Period" component={PeriodScreen} />
        <Stack.Screen name="Dispute" component={DisputeScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="AddCertification" component={AddCertificationScreen} />
        <Stack.Screen name="Card" component={CardScreen} />
        <Stack.Screen name="SigningHistory" component={SigningHistoryScreen} />
        <Stack.Screen name="YourData" component={YourDataScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
