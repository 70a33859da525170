const { readFileSync, rmSync, writeFileSync } = require("node:fs")
const { dirname, join } = require("node:path")
const { withDangerousMod } = require("expo/config-plugins")

const VIEW_FILE = "android/src/main/java/org/wonday/pdf/PdfView.java"

// Every way of closing a document goes through recycle(), which frees it while another thread may
// still be drawing from it (wonday/react-native-pdf#1041). No JavaScript can tell when that is.
const WAIT_FOR_RENDERER = `
    @Override
    public void recycle() {
        try {
            java.lang.reflect.Field field = PDFView.class.getDeclaredField("renderingHandler");
            field.setAccessible(true);
            android.os.Handler renderer = (android.os.Handler) field.get(this);
            if (renderer != null) {
                renderer.removeCallbacksAndMessages(null);
                java.util.concurrent.CountDownLatch idle = new java.util.concurrent.CountDownLatch(1);
                // Android reports an app as frozen after five seconds.
                if (renderer.post(idle::countDown)) idle.await(4, java.util.concurrent.TimeUnit.SECONDS);
            }
        } catch (ReflectiveOperationException | InterruptedException error) {
            android.util.Log.w("PdfView", "Closing without waiting for the renderer", error);
        }
        super.recycle();
    }
`

/** @param {string} source */
function addWaitForRenderer(source) {
  if (source.includes(WAIT_FOR_RENDERER)) return source
  if (!source.includes("class PdfView extends PDFView") || source.includes("void recycle(")) {
    throw new Error("react-native-pdf has changed. Review plugins/with-safe-pdf-close.js.")
  }
  return source.replace(/}\s*$/, `${WAIT_FOR_RENDERER}}\n`)
}

/** Makes Android's PDF view finish the tile that it is drawing before it closes its document. */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const file = join(dirname(require.resolve("react-native-pdf/package.json")), VIEW_FILE)
      const patched = addWaitForRenderer(readFileSync(file, "utf8"))
      // A package manager may have hard-linked this file into other projects.
      rmSync(file)
      writeFileSync(file, patched)
      return mod
    },
  ])
module.exports.addWaitForRenderer = addWaitForRenderer
