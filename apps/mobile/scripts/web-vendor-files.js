const { cpSync } = require("node:fs")
const path = require("node:path")

const VENDOR_FOLDER = path.join(__dirname, "../public/vendor")

/** Puts what the QR decoder and pdf.js load at run time on our own origin, in place of a CDN. */
function copyWebVendorFiles() {
  const pdfjs = path.dirname(require.resolve("pdfjs-dist/package.json"))
  const sources = {
    "zxing_reader.wasm": require.resolve("zxing-wasm/reader/zxing_reader.wasm", {
      paths: [require.resolve("barcode-detector")],
    }),
    "pdfjs/pdf.js": path.join(pdfjs, "legacy/build/pdf.min.mjs"),
    "pdfjs/pdf.worker.js": path.join(pdfjs, "legacy/build/pdf.worker.min.mjs"),
    "pdfjs/standard_fonts": path.join(pdfjs, "standard_fonts"),
    "pdfjs/cmaps": path.join(pdfjs, "cmaps"),
    "pdfjs/wasm": path.join(pdfjs, "wasm"),
  }
  for (const [name, source] of Object.entries(sources)) {
    cpSync(source, path.join(VENDOR_FOLDER, name), { recursive: true })
  }
}

module.exports = { copyWebVendorFiles }
