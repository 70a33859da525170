import {
  button,
  checkInAt,
  expect,
  openTab,
  reachHome,
  reconnect,
  siteStatus,
  test,
} from "./support/app"

/** Signed in on `phone.page` and on a second tab, with a count of the check-ins that arrive. */
async function openTwoTabs({ page, context }, server) {
  const company = await server.addCompany()
  const worker = await company.addWorker()
  const site = await company.addSite([worker])
  await reachHome(page, server, worker.email)
  const other = await context.newPage()
  await other.goto("/")
  await expect(siteStatus(other)).toContainText("Not on site")

  await page.bringToFront()

  const posts: string[] = []
  context.on("response", (response) => {
    if (response.request().method() === "POST") posts.push(new URL(response.url()).pathname)
  })
  return { worker, site, other, posts }
}

const ONE_CHECK_IN = ["/attendance", "/uploads", "/declarations"]

test("a check-in made in a tab that is then closed is sent by the other, once", async ({
  phone,
  server,
}) => {
  const { worker, site, other, posts } = await openTwoTabs(phone, server)
  await phone.context.setOffline(true)
  await checkInAt(phone, site)
  await phone.page.close()
  await expect(siteStatus(other)).toContainText("not on the fire roll call yet")

  await reconnect(other)
  await expect(siteStatus(other)).toContainText("On the fire roll call")
  await expect(other.getByText("All synced")).toBeVisible()
  expect(posts).toEqual(ONE_CHECK_IN)
  expect((await worker.api.get("/attendance")).items).toMatchObject([{ reviewFlags: [] }])
})

test("two open tabs have one sender, show the same status, and sign out together", async ({
  phone,
  server,
}) => {
  const { page } = phone
  const { site, other, posts } = await openTwoTabs(phone, server)
  await phone.context.setOffline(true)
  await checkInAt(phone, site)
  await expect(other.getByText("1 queued action")).toBeVisible()

  await reconnect(other)
  for (const tab of [page, other]) {
    await expect(siteStatus(tab)).toContainText("On the fire roll call")
    await expect(tab.getByText("All synced")).toBeVisible()
  }
  expect(posts).toEqual(ONE_CHECK_IN)

  await phone.context.setOffline(true)
  await openTab(page, "Profile")
  await button(page, /^Sign out/).tap()
  await button(page, "Sign out only").tap()
  await expect(other.getByLabel("E-mail or invite link")).toBeVisible()
})
