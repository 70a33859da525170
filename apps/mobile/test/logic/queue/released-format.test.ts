import { expect, test } from "vitest"
import { labelOf } from "@/services/queue/action-kinds"
import released from "./released-format-1.json"
import { testPhone } from "./support/test-phone"

// The fixture is what phones hold. Never edit it: a new format gets a new file beside it.
test("a format 1 action of each kind opens, and sends what it always did", async () => {
  const phone = await testPhone()
  const own = (name: string) => name.replace("WORKER", phone.worker.id)
  for (const [key, row] of Object.entries(released.rows)) phone.disk.rows.set(own(key), row)
  for (const [name, text] of Object.entries(released.files))
    phone.disk.files.set(own(name), new TextEncoder().encode(text))

  await phone.relaunch()
  expect(phone.actions().map(labelOf)).toEqual([
    "Check in at Example Wharf",
    "Check out of Example Wharf",
    "Sign Working at height",
    "Confirm hours for 2 Mar",
    "Dispute hours for 2 Mar",
    expect.stringMatching(/^Claim £0\.\d\d$/),
    "Add CSCS",
    "Request data deletion",
  ])
  await phone.queue.sync()
  const sent = phone.requests.flatMap(({ route, init: { body } }) =>
    typeof body === "string" ? [[route, JSON.parse(body)]] : [],
  )
  expect(Object.fromEntries(sent)).toMatchObject(released.requests)
  expect(await phone.worker.facts()).toEqual(released.delivered)
  expect(phone.disk.names()).toEqual([])
})
