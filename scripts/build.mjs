// Writes dist/. Names, such as `npm run build -- backend`, limit it to those apps.
import { ensureBuilt } from "./build/apps.mjs"

const names = process.argv.slice(2)
await ensureBuilt(names.length > 0 ? names : undefined)
