import { defineConfig } from "@playwright/test"
import { BROWSER_OPTIONS, PHONE } from "./e2e/support/chromium"

export default defineConfig({
  testDir: "e2e",
  reporter: "list",
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  use: { ...PHONE, launchOptions: BROWSER_OPTIONS },
})
