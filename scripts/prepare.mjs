import { ensureWebBuild } from "./web-build.mjs"

// npm runs this after a plain install too, which needs no build. It sets the first of these
// variables when it packs the project, and the second when it readies a git dependency.
if (process.env.npm_package_resolved || process.env._PACOTE_NO_PREPARE_) ensureWebBuild()
