import { registerRootComponent } from "expo"
import { defineBackgroundWork } from "@/services/lifecycle"
import { App } from "./app"

defineBackgroundWork()
registerRootComponent(App)
