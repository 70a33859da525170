// Renders every icon from the logo. Run `npm run icons` after changing it.
import { fileURLToPath } from "node:url"
import { LOGO_PATH } from "@cwc/domain"
import sharp from "sharp"

const DARK = "#171717"
const LIGHT = "#fafafa"

// Android may crop an adaptive icon to the middle 61%, and a splash icon to a circle.
const ICONS = [
  { name: "icon", size: 1024, share: 0.7, ink: LIGHT, ground: DARK },
  { name: "adaptive-icon", size: 1024, share: 0.48, ink: LIGHT },
  { name: "splash-light", size: 512, share: 0.8, ink: DARK },
  { name: "splash-dark", size: 512, share: 0.8, ink: LIGHT },
  { name: "favicon", size: 96, share: 0.84, ink: LIGHT, ground: DARK },
  { name: "../public/icon-192", size: 192, share: 0.7, ink: LIGHT, ground: DARK },
  { name: "../public/icon-512", size: 512, share: 0.56, ink: LIGHT, ground: DARK },
]

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url))
const markIn = (ink) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><path fill="${ink}" fill-rule="evenodd" d="${LOGO_PATH}"/></svg>`

for (const { name, size, share, ink, ground } of ICONS) {
  const margin = Math.round((size * (1 - share)) / 2)
  const inked = await sharp(Buffer.from(markIn(ink)), { density: 1200 })
    .resize(size - 2 * margin)
    .toBuffer()
  const canvas = ground ? { channels: 3, background: ground } : { channels: 4, background: "#0000" }
  await sharp({ create: { width: size, height: size, ...canvas } })
    .composite([{ input: inked }])
    .png({ palette: true })
    .toFile(asset(`${name}.png`))
}
