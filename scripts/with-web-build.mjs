// Runs one of the project's TypeScript programs, named from the root, once the web app is built.
import { ensureWebBuild } from "./web-build.mjs"

const [program] = process.argv.splice(2, 1)
ensureWebBuild()
const { register } = await import("tsx/esm/api")
register()
await import(`../${program}`)
