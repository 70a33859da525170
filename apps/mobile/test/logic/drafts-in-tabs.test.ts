import { expect, test } from "vitest"
import { joinTabs } from "@/services/device/other-tabs"
import { openDrafts } from "@/services/drafts/drafts"
import { quiet } from "./queue/support/manual-clock"
import { memoryDisk } from "./queue/support/memory-disk"

async function twoTabs() {
  const disk = { isFull: false }
  const storage = memoryDisk().storage(async (operation, _name, perform) => {
    if (disk.isFull && operation === "set") throw new Error("The disk is full")
    return perform()
  })
  const tabs = joinTabs("worker")
  const first = await openDrafts({ ...storage, tabs }, "worker")
  for (const id of ["edited", "submitted"]) await first.change(id, { amount: "1" })
  tabs.isSender.setState(false)
  const second = await openDrafts({ ...storage, tabs: joinTabs("worker") }, "worker")
  return { disk, first, second, showFirst: () => tabs.isSender.setState(true) }
}

test("a tab that comes back into use takes in what another did to the drafts", async () => {
  const { first, second, showFirst } = await twoTabs()
  await second.change("edited", { amount: "2" })
  await second.change("new", { amount: "3" })
  await second.remove("submitted")
  showFirst()
  await quiet()
  const amounts = ["edited", "new", "submitted"].map((id) => first.find(id)?.amount)
  expect(amounts).toEqual(["2", "3", undefined])
})

test("it keeps what could not be saved, and what is typed as it reads", async () => {
  const { disk, first, showFirst } = await twoTabs()
  disk.isFull = true
  await expect(first.change("unsaved", { amount: "4" })).rejects.toThrow()
  disk.isFull = false
  showFirst()
  await first.change("edited", { amount: "5" })
  await quiet()
  expect(["unsaved", "edited"].map((id) => first.find(id)?.amount)).toEqual(["4", "5"])
})
