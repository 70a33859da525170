import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { GatePass } from "@/services/attendance/gate-code"
import type { SeenHours } from "@/services/pay/hours"
import type { HeldCard } from "@/services/profile/cards"
import type { AnyFile } from "@/services/records/downloads"

export type TabRoutes = {
  Home: undefined
  Documents: undefined
  Pay: undefined
  Profile: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  LocationPrompt: undefined
  /** `code` is a gate link or a bare code, which is judged as if it had been scanned. */
  Scan: { code: string } | undefined
  Declaration: GatePass
  Period: { periodId: string }
  Dispute: { seen: SeenHours; earlierReason: string }
  Claim: { clientId: string; pickError?: string | null }
  File: { title: string; subtitle?: string; file: AnyFile; shareable?: boolean }
  Document: { assignmentId: string }
  AddCertification: { refusedId?: string; card?: HeldCard } | undefined
  Card: { clientId: string }
  SigningHistory: undefined
  YourData: undefined
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<"Tabs">
>
