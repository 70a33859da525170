// `npm run screenshots` redraws the README's picture. Given a folder, it also saves every screen
// there, in both themes at both phone sizes.
import { mkdir, writeFile } from "node:fs/promises"
import sharp from "sharp"
import { settle } from "./support/audit"
import { pictureWardenAndOffice } from "./support/staff-pictures"
import { tourTheApp } from "./support/tour"

const SIZES = [
  { width: 360, height: 640 },
  { width: 412, height: 915 },
]
const PICTURED = ["light-360-declaration-signed", "dark-360-home-on-site"]
const GAP = 24
const HEIGHT = 800

const [folder] = process.argv.slice(2)
const shots = new Map<string, Buffer>()
await tourTheApp(async (name, page) => {
  for (const size of folder ? SIZES.toReversed() : SIZES.slice(0, 1)) {
    for (const colorScheme of ["light", "dark"] as const) {
      await page.setViewportSize(size)
      await page.emulateMedia({ colorScheme })
      await settle(page)
      shots.set(`${colorScheme}-${size.width}-${name}`, await page.screenshot())
    }
  }
})

if (folder) {
  await mkdir(folder, { recursive: true })
  for (const [name, png] of shots) await writeFile(`${folder}/${name}.png`, png)
}
const pictures = [...PICTURED.map((name) => shots.get(name)), ...(await pictureWardenAndOffice())]
const framed = pictures.map((picture) =>
  sharp(picture)
    .resize({ height: HEIGHT })
    .extend({ top: 1, bottom: 1, left: 1, right: 1, background: "#737373" })
    .toBuffer({ resolveWithObject: true }),
)
let width = -GAP
const placed = (await Promise.all(framed)).map(({ data, info }) => {
  const left = width + GAP
  width = left + info.width
  return { input: data, left, top: 0 }
})
await sharp({ create: { width, height: HEIGHT + 2, channels: 4, background: "#0000" } })
  .composite(placed)
  .png({ palette: true })
  .toFile("docs/screens.png")
