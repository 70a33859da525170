import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { expect, test } from "vitest"

const require = createRequire(import.meta.url)
const { addWaitForRenderer } = require("../../plugins/with-safe-pdf-close")
const installed = readFileSync(
  require.resolve("react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java"),
  "utf8",
)

test("the installed Android PDF view is made to wait for its renderer, once however often it is built", () => {
  const patched = addWaitForRenderer(addWaitForRenderer(installed))
  expect(patched.match(/void recycle\(\)/g)).toHaveLength(1)
  expect(patched).toMatch(/idle\.await[^]*super\.recycle\(\);\s*}\s*}\s*$/)
})

test("a release that closes documents in its own way stops the build", () => {
  expect(() => addWaitForRenderer("class PdfView extends PDFView { void recycle() {} }")).toThrow(
    /has changed/,
  )
})
