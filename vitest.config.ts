import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

const serverTests = {
  include: ["apps/backend/test/**/*.test.ts"],
  testTimeout: 60_000,
  hookTimeout: 120_000,
}

export default defineConfig({
  test: {
    globalSetup: "apps/backend/test/support/build-setup.ts",
    projects: [
      { test: { name: "domain", include: ["packages/domain/test/**/*.test.ts"] } },
      {
        test: {
          ...serverTests,
          name: "server-pglite",
          exclude: ["**/*.postgres.test.ts"],
        },
      },
      {
        test: {
          ...serverTests,
          name: "server-postgres",
          globalSetup: "apps/backend/test/support/postgres-setup.ts",
        },
      },
      { test: { ...serverTests, name: "web", include: ["apps/web/test/**/*.test.ts"] } },
      {
        resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
        test: {
          name: "app-logic",
          include: ["apps/mobile/test/logic/**/*.test.ts"],
          testTimeout: 60_000,
        },
      },
    ],
  },
})
