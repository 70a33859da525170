import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { Platform } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { enableScreens } from "react-native-screens"
import { Glyph, type GlyphName } from "@/components/ui/glyph"
import { AboveTabBar } from "@/components/ui/page"
import { useColour } from "@/hooks/use-colour"
import { t } from "@/lib/words"
import { DocumentsScreen } from "@/screens/documents"
import { HomeScreen } from "@/screens/home"
import { PayScreen } from "@/screens/pay"
import { ProfileScreen } from "@/screens/profile"
import type { TabRoutes } from "./routes"
import { useGateLink } from "./use-gate-link"
import { useInterruptedForm } from "./use-interrupted-form"

// Otherwise a tab that has been left stays behind the open one, where a keyboard can reach it.
if (Platform.OS === "web") enableScreens()

const Tab = createBottomTabNavigator<TabRoutes>()
const BAR_HEIGHT = 60

function tabOptions(title: string, name: GlyphName): BottomTabNavigationOptions {
  return {
    title,
    // iOS has no tab role, and the library's own label for it is English.
    tabBarAccessibilityLabel: Platform.OS === "ios" ? t("{{title}}, tab", { title }) : undefined,
    tabBarIcon: ({ focused }) => (
      <Glyph name={name} size={24} tone={focused ? "neutral" : "muted"} />
    ),
  }
}

export function Tabs(): ReactElement {
  const insets = useSafeAreaInsets()
  useGateLink()
  useInterruptedForm()
  return (
    <Tab.Navigator
      layout={({ children }) => <AboveTabBar value>{children}</AboveTabBar>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: useColour("muted-foreground"),
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: "System", fontSize: 11, fontWeight: "500" },
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tabOptions(t("Home"), "home")} />
      <Tab.Screen
        name="Documents"
        component={DocumentsScreen}
        options={tabOptions(t("Documents"), "file-text")}
      />
      <Tab.Screen name="Pay" component={PayScreen} options={tabOptions(t("Pay"), "credit-card")} />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={tabOptions(t("Profile"), "user")}
      />
    </Tab.Navigator>
  )
}
