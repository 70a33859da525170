import { cp, readFile } from "node:fs/promises"
import { dirname, join } from "node:path"
import { build, stop } from "esbuild"
import { compile } from "tailwindcss"
import { MANIFEST, ROOT } from "../commands.mjs"

const SOURCE = join(ROOT, "apps/backend/src")
const OUTPUT = join(ROOT, "dist/apps/backend")

// What bundled CommonJS packages expect to find.
const COMMON_JS_GLOBALS = `const require = process.getBuiltinModule("module").createRequire(import.meta.url);
const __dirname = import.meta.dirname;`

/**
 * Every package goes into the bundles, so an installed copy runs the versions that were tested.
 * Those with native code or data files can't, and are pinned in the root's package.json.
 */
const buildPrograms = () =>
  build({
    absWorkingDir: ROOT,
    entryPoints: {
      demo: join(SOURCE, "modes/demo.ts"),
      serve: join(SOURCE, "modes/serve.ts"),
      "stand-in": join(SOURCE, "modes/stand-in.ts"),
      "crew-reader": join(SOURCE, "crew-import/reader/main.ts"),
      "invite-owner": join(SOURCE, "modes/invite-owner.ts"),
      "pdf-worker": join(SOURCE, "stamping/pdf-process/main.ts"),
    },
    outdir: OUTPUT,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    external: [...Object.keys(MANIFEST.dependencies), "pg-native"],
    banner: { js: COMMON_JS_GLOBALS },
  })

/**
 * Turns the shared tokens, which are written for Tailwind, into plain CSS variables.
 * @type {import("esbuild").Plugin}
 */
const plainTokens = {
  name: "plain-tokens",
  setup({ onLoad }) {
    onLoad({ filter: /theme[\\/]browser\.css$/ }, async ({ path }) => {
      const tokens = await compile(`@import "browser.css" theme(static);`, {
        base: dirname(path),
        async loadStylesheet(name, base) {
          const file = join(base, name)
          return { base, path: file, content: await readFile(file, "utf8") }
        },
      })
      return { loader: "css", contents: tokens.build([]) }
    })
  },
}

const buildAssets = () =>
  build({
    absWorkingDir: SOURCE,
    entryPoints: ["./**/*.css", "./**/*.md", "./**/browser/main.ts"],
    outbase: SOURCE,
    outdir: join(OUTPUT, "assets"),
    bundle: true,
    minify: true,
    target: ["chrome90", "safari15"],
    loader: { ".md": "copy" },
    plugins: [plainTokens],
  })

// Swagger UI looks for these beside the file that holds its code.
const copyApiPage = () =>
  cp(new URL("static", import.meta.resolve("@fastify/swagger-ui")), join(OUTPUT, "static"), {
    recursive: true,
  })

export async function buildBackend() {
  await Promise.all([buildPrograms(), buildAssets(), copyApiPage()])
  await stop()
}
