import { expect, test } from "@playwright/test"
import { beginSignIn, latestCode, otherThan } from "../apps/backend/test/support/sign-in"
import { spawnStandIn } from "../apps/backend/test/support/stand-in-process"
import { auditScreen } from "./support/audit"

let server: Awaited<ReturnType<typeof spawnStandIn>>
test.beforeAll(async () => {
  // With no web build, as in production.
  server = await spawnStandIn({ WEB_BUILD_DIR: "no-web-build" })
})
test.afterAll(() => server.stop())

test("the page mails one code, keeps it across a reload, and leads back to the app", async ({
  page,
  context,
}) => {
  const { email } = await (await server.addCompany()).inviteWorker({ email: "sam@example.com" })
  const flow = await beginSignIn(server, { email })
  await page.goto(flow.authorizationUrl)
  await expect(page.getByText("We sent a 6-digit code to s•••@example.com")).toBeVisible()
  expect(await auditScreen(page)).toEqual([])
  const code = await latestCode(server, email)
  await page.reload()
  await expect(page.getByText("We sent a 6-digit code")).toBeVisible()
  expect(await server.mailTo(email)).toHaveLength(2)

  const submit = page.getByRole("button", { name: "Sign in" })
  await page.getByLabel("Code").fill(otherThan(code))
  await submit.click()
  await expect(page.getByRole("alert")).toContainText("That code isn't right")
  expect(await auditScreen(page)).toEqual([])

  await page.getByLabel("Code").fill(`${code.slice(0, 3)}-${code.slice(3)} `)
  await context.setOffline(true)
  await submit.click()
  await expect(page.getByRole("alert")).toContainText("Check your signal")
  await context.setOffline(false)
  await submit.click()

  const back = await page.getByRole("link", { name: "Return to the app" }).getAttribute("href")
  expect((await flow.exchange(back!)).status).toBe(200)
  expect(await context.cookies()).toEqual([])
  expect(await auditScreen(page)).toEqual([])
})

test("with no hint it asks for the address, and then which employer", async ({ page }) => {
  const email = "two.jobs@example.com"
  await (await server.addCompany()).inviteWorker({ email })
  const second = await server.addCompany("<b>Example</b> & Daughters Groundworks and Piling Ltd")
  await second.inviteWorker({ email })
  const flow = await beginSignIn(server, { email }, { params: { login_hint: "" } })
  await page.goto(flow.authorizationUrl)

  await page.getByLabel("E-mail address").fill("two.job@example.com")
  await page.getByRole("button", { name: "Continue" }).click()
  await expect(page.getByRole("alert")).toContainText("No invitation found")
  expect(await auditScreen(page)).toEqual([])
  await page.getByLabel("E-mail address").fill("Two.Jobs@example.com")
  await page.getByRole("button", { name: "Continue" }).click()
  await page.getByRole("button", { name: "Send a new code" }).click()
  await expect(page.getByText("We sent a new code")).toBeVisible()
  await page.reload()
  await page.getByLabel("Code").fill(await latestCode(server, email))
  await page.getByRole("button", { name: "Sign in" }).click()

  await expect(page.getByRole("heading", { name: "Choose your employer" })).toBeVisible()
  expect(await auditScreen(page)).toEqual([])
  await page.getByRole("button", { name: second.name }).click()
  const back = await page.getByRole("link", { name: "Return to the app" }).getAttribute("href")
  const authorization = `Bearer ${(await flow.exchange(back!)).body.access_token}`
  expect((await server.anonymous.get("/me", undefined, { authorization })).companyId).toBe(
    second.id,
  )
})

test("an invite link offers to open the app", async ({ page }) => {
  const { inviteUrl } = await (await server.addCompany()).inviteWorker()
  await page.goto(inviteUrl)
  await expect(page.getByRole("link", { name: "Open the app" })).toHaveAttribute(
    "href",
    inviteUrl.replace(`${server.url}/`, "constructionworkercheck://"),
  )
  expect(await auditScreen(page)).toEqual([])
})
