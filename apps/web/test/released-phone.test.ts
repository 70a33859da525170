import { readFile } from "node:fs/promises"
import { afterAll, expect, test, vi } from "vitest"
import { startTestServer } from "../../backend/test/support/test-server"
import { siteWith, syncAll, wardenPhone } from "./support/wardens"

const server = await startTestServer()
afterAll(() => server.stop())

const RELEASED = JSON.parse(await readFile("e2e/releases/warden-phone-0.3.0.json", "utf8"))

test("what 0.3.0 saved during a roll call opens whole, and what it had not sent is delivered", async () => {
  const { addWarden } = await siteWith(server, [])
  const other = await addWarden("Gate")
  const secret = new URL(other.link.url).hash.slice(1)
  const stored = Object.entries(RELEASED.stored).map(([key, text]) => [
    key.replace(RELEASED.secret, secret),
    text,
  ])
  vi.setSystemTime(RELEASED.savedAt)
  const phone = wardenPhone(server.url, secret, new Map(stored))
  expect(phone.statusByName()).toEqual({
    "Ada Example": "safe",
    "Ben Sample": "missing",
    "Crane driver": "missing",
    "Cy Specimen": "safe",
    "Dee Livery": "missing",
    "Rae Mock": "toCheck",
    "Tom Test": "absent",
    "Una Trial": "notSeen",
    "Vi Sitor": "missing",
  })
  expect(phone.store.read()).toMatchObject({ holder: { name: "Gus" }, refusedEntries: [{}] })

  // This server has none of those workers, so only what the wardens typed can reach it.
  await syncAll(phone, other)
  expect(other.statusByName()).toEqual({
    "Crane driver": "missing",
    "Dee Livery": "missing",
    "Vi Sitor": "missing",
  })
})
