import { PDF } from "@libpdf/core"
import sharp from "sharp"
import { certificationRequest, giveDocument } from "../apps/backend/test/support/records"
import { samplePdf } from "../apps/backend/test/support/sample-files"
import { button, expect, openTab, reachHome, row, shown, test } from "./support/app"

async function employ(server) {
  const company = await server.addCompany()
  return { company, worker: await company.addWorker() }
}

test("field case: a PDF with a byte-order mark and padding is shown, with its whole title, and zooms", async ({
  phone: { page },
  server,
}) => {
  const { company, worker } = await employ(server)
  const title = `RAMS_${"Example_Wharf_Block_B_".repeat(8)}final`
  const pdf = Buffer.concat([Buffer.from("\ufeff"), await samplePdf(), Buffer.alloc(80_000)])
  await giveDocument(company, worker, pdf, { title })
  await reachHome(page, server, worker.email)
  await openTab(page, "Documents")
  const titleFits = () =>
    shown(page, title).evaluate(
      (text) =>
        text.scrollWidth <= text.clientWidth && text.getBoundingClientRect().right <= innerWidth,
    )
  expect(await titleFits()).toBe(true)
  await row(page, "RAMS_").tap()
  await expect(page.locator("canvas").first()).toBeVisible()
  expect(await titleFits()).toBe(true)

  const pages = (await page.getByTestId("pdf-view").boundingBox())!
  expect((await shown(page, "Page 1 of 3").boundingBox())!.y).toBeGreaterThan(
    pages.y + pages.height,
  )
  await button(page, "Zoom in").tap()
  await button(page, "Zoom in").tap()
  expect((await page.locator("canvas").first().boundingBox())!.width).toBeGreaterThan(
    2.5 * pages.width,
  )
  await button(page, "Next page").tap()
  await button(page, "Zoom out").tap()
  await button(page, "Zoom out").tap()
  await expect(shown(page, "Page 2 of 3")).toBeVisible()
  await expect(button(page, "Read and sign")).toBeDisabled()
})

test("a card's photo gets larger on zoom, and goes back", async ({ phone: { page }, server }) => {
  const { worker } = await employ(server)
  await worker.api.post("/certifications", await certificationRequest(worker))
  await reachHome(page, server, worker.email)
  await openTab(page, "Profile")
  await row(page, "CSCS").tap()
  const photo = page.getByRole("img", { name: "CSCS" }).first()
  await expect(photo).toBeVisible()
  const size = async () => (await photo.boundingBox())!
  const fitted = await size()

  await button(page, "Zoom in").tap()
  await expect.poll(async () => (await size()).width).toBeGreaterThan(1.5 * fitted.width)
  expect((await size()).height).toBeGreaterThan(1.5 * fitted.height)
  await button(page, "Zoom out").tap()
  await expect.poll(async () => (await size()).width).toBe(fitted.width)
})

test("a receipt is photographed in the app, a see-through one gets white behind it, and a bad PDF says why", async ({
  phone: { page },
  server,
}) => {
  const { worker } = await employ(server)
  await reachHome(page, server, worker.email)
  await openTab(page, "Pay")
  await openTab(page, "Expenses")
  await button(page, "New claim").tap()
  await page.getByRole("radio", { name: "Travel" }).tap()
  await page.getByRole("textbox", { name: "Amount" }).fill("12£50")
  await page.getByRole("textbox", { name: "Description" }).fill("Parking")
  for (const name of ["Add receipt", "Take a photo", "Take photo", "Use photo"])
    await button(page, name).tap()
  await expect(button(page, "Remove Photo.jpg")).toBeVisible()

  async function attach(source: string, name: string, mimeType: string, bytes: Uint8Array) {
    await button(page, "Add receipt").tap()
    const chooser = page.waitForEvent("filechooser")
    await button(page, source).tap()
    await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(bytes) })
  }
  const locked = await PDF.load(await samplePdf(1))
  locked.setProtection({ userPassword: "open sesame" })
  await attach("Choose a PDF", "a.pdf", "application/pdf", await locked.save())
  await expect(shown(page, /“a.pdf” was not added. It is locked/)).toBeVisible()
  await attach("Choose a PDF", "b.pdf", "application/pdf", Buffer.from("%PDF-1.7\nnothing\n%%EOF"))
  await expect(shown(page, /“b.pdf” was not added. It is damaged/)).toBeVisible()
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: "#0000" } })
  await attach("Choose from photos", "c.png", "image/png", await clear.png().toBuffer())
  await expect(button(page, "Remove c.png")).toBeVisible()

  await button(page, "Submit claim").tap()
  await expect(page.getByTestId("pay-status")).toHaveText("Submitted")
  const [claim] = (await worker.api.get("/claims")).items
  expect(claim).toMatchObject({ amountPence: 1250, receipts: [{ type: "image/jpeg" }, {}] })
  const pixels = await sharp(await worker.api.get(claim.receiptUrls[1]))
    .raw()
    .toBuffer()
  expect(Math.min(...pixels)).toBe(255)
})

test("a camera that is slow to start takes no photo until it has a picture, and then a full-size one", async ({
  phone: { page },
  server,
}) => {
  await page.addInitScript(() => {
    const source = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, "srcObject")!
    Object.defineProperty(HTMLMediaElement.prototype, "srcObject", {
      ...source,
      set(stream) {
        setTimeout(() => source.set!.call(this, stream), 1500)
      },
    })
  })
  const { worker } = await employ(server)
  await reachHome(page, server, worker.email)
  await openTab(page, "Pay")
  await openTab(page, "Expenses")
  await button(page, "New claim").tap()
  await page.getByRole("radio", { name: "Travel" }).tap()
  await page.getByRole("textbox", { name: "Amount" }).fill("4")
  await page.getByRole("textbox", { name: "Description" }).fill("Bus")
  for (const name of ["Add receipt", "Take a photo", "Take photo", "Use photo"])
    await button(page, name).tap()
  await expect(button(page, "Remove Photo.jpg")).toBeVisible()
  await button(page, "Submit claim").tap()
  await expect(page.getByTestId("pay-status")).toHaveText("Submitted")

  const [claim] = (await worker.api.get("/claims")).items
  const photo = await sharp(await worker.api.get(claim.receiptUrls[0])).metadata()
  expect([photo.width, photo.height]).toEqual([1280, 720])
})
