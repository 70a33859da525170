// `npm run screenshots` redraws the README's picture. Given a folder, it also saves every screen
// there, in both themes at both phone sizes.
import { mkdir, writeFile } from "node:fs/promises"
import sharp from "sharp"
import { settle } from "./support/audit"
import { tourTheApp } from "./support/tour"

const SIZES = [
  { width: 360, height: 640 },
  { width: 412, height: 915 },
]
const PICTURED = [
  "light-360-scan",
  "light-360-declaration-signed",
  "light-360-home-on-site",
  "dark-360-home-saved",
  "dark-360-documents",
]
const GAP = 24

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
const framed = PICTURED.map((name) =>
  sharp(shots.get(name))
    .resize(480)
    .extend({ top: 1, bottom: 1, left: 1, right: 1, background: "#737373" })
    .toBuffer(),
)
await sharp(await Promise.all(framed), {
  join: { across: PICTURED.length, shim: GAP, background: "#0000" },
})
  .png({ palette: true })
  .toFile("docs/screens.png")
