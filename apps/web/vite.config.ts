import tailwindcss from "@tailwindcss/vite"
import react from "@vitejs/plugin-react"
import { defineConfig } from "vite"

export default defineConfig({
  plugins: [react(), tailwindcss()],
  css: {
    postcss: {
      plugins: [
        {
          // Chrome 90 and Safari 15.3 ignore all that is inside @layer. Source order does its job.
          postcssPlugin: "unwrap-layers",
          AtRule: { layer: (layer) => void layer.replaceWith(layer.nodes ?? []) },
        },
      ],
    },
  },
  build: {
    target: ["chrome90", "safari15"],
    outDir: "../../dist/apps/web",
    emptyOutDir: true,
    // The worker's app has /assets.
    assetsDir: "web",
    manifest: "manifest.json",
    modulePreload: { polyfill: false },
    rolldownOptions: { input: { warden: "warden.html" } },
  },
})
