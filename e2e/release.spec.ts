import { randomUUID } from "node:crypto"
import { expect, test } from "@playwright/test"
import { boundaryAround, form } from "../apps/backend/test/support/api"
import { checkIn } from "../apps/backend/test/support/check-in"
import { pageTexts } from "../apps/backend/test/support/poppler"
import { sign, stampedCopyUrl } from "../apps/backend/test/support/records"
import { samplePdf } from "../apps/backend/test/support/sample-files"
import { signInStaff } from "../apps/backend/test/support/staff"
import { deploy } from "./support/deployment"

let firm: Awaited<ReturnType<typeof deploy>>
test.beforeAll(async () => void (firm = await deploy()))
test.afterAll(() => firm.stop())

test("the installed command goes from an empty database to a check-in and a stamped document", async () => {
  await firm.run("invite-owner", "Example Builders Ltd", "Olive Example", "olive@example.com")
  const [{ token }] = await signInStaff({ ...firm, anonymous: firm.api() }, "olive@example.com")
  const office = firm.api(token)

  const crew = Buffer.from("Name,E-mail,Trade\nSam Sample,sam@example.com,Joiner\n")
  await office.post("/admin/workers/import", form({ dryRun: "false" }, crew))
  const [{ id }] = (await office.get("/admin/workers")).items
  const rams = await office.post(
    "/admin/documents",
    form({ type: "rams", title: "Working at height" }, await samplePdf()),
  )
  const site = await office.post("/admin/sites", {
    name: "Example Wharf",
    boundary: boundaryAround(),
    masterAgreementText: "Follow the site rules.",
    ramsDocIds: [rams.id],
    assignedWorkerIds: [id],
  })

  const api = await firm.signIn("sam@example.com")
  const upload = async (purpose: string, file: Uint8Array) =>
    (await api.post("/uploads", form({ clientId: randomUUID(), purpose }, file))).url
  const worker = { api, upload }
  await checkIn(worker, site)
  expect((await office.get(`/admin/sites/${site.id}/roll-call`)).onSite).toMatchObject([
    { fullName: "Sam Sample" },
  ])
  expect((await office.get("/admin/attendance")).items).toMatchObject([{ reviewFlags: [] }])

  const [assignment] = (await api.get("/assignments")).items
  await sign(worker, assignment)
  const stamped = await api.get(await stampedCopyUrl(worker, assignment))
  expect(pageTexts(stamped).at(-1)).toContain("Sam Sample")
})

test("the package holds every page, and all that each one loads", async () => {
  for (const path of ["/", "/office", "/roll-call", "/docs"]) {
    const page = String(await firm.api().get(path))
    const files = [...page.matchAll(/(?:src|href)="\.?(\/[^"]+)"/g)].map(([, file]) => file)
    expect(files, path).not.toEqual([])
    for (const file of files) expect((await firm.api().send("GET", file)).status, file).toBe(200)
  }
})
