import { ensureWebBuild } from "./web-build.mjs"

ensureWebBuild()
const { register } = await import("tsx/esm/api")
register()
await import("../e2e/screenshots.ts")
