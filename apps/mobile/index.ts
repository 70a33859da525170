import { registerRootComponent } from "expo"
import { defineBackgroundWork } from "@/services/lifecycle"
import { App } from "./app"
// In a browser a module runs only when it is first used, and these two must not wait.
import "@/components/device/signed-in-screens"
import "@/services/device/installing"

defineBackgroundWork()
registerRootComponent(App)
