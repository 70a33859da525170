import { PDF } from "@libpdf/core"
import sharp from "sharp"

/** A scrawl on white. Each `variant` has different bytes. */
export function signaturePng(variant = 0): Promise<Buffer> {
  const scrawl = `M20 ${90 + variant} C60 0 90 180 130 70 S200 160 240 60 S300 140 380 80`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="160"><rect width="400" height="160" fill="#fff"/><path d="${scrawl}" fill="none" stroke="#000" stroke-width="3"/></svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}

/** A photo that says where it was taken, as a phone's camera would. */
export function photoJpeg(): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const
  return sharp({ create: { width: 320, height: 240, channels: 3, background: "#888", noise } })
    .withExif({
      IFD0: { Make: "Example Camera" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "53/1 48/1 0/1" },
    })
    .jpeg()
    .toBuffer()
}

export async function samplePdf(pages = 3, { width = 595, height = 842 } = {}): Promise<Buffer> {
  const pdf = PDF.create()
  for (let number = 1; number <= pages; number++) {
    pdf
      .addPage({ width, height })
      .drawText(`Sample page ${number}`, { x: 60, y: height - 80, size: 24 })
  }
  return Buffer.from(await pdf.save())
}
