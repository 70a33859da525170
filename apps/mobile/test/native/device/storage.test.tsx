import { createHash } from "node:crypto"
import { describe, expect, test } from "@jest/globals"
import { Platform } from "react-native"
import type { Files } from "@/services/device/files-types"
import { phone } from "../doubles/phone"
import { localServer } from "./local-server"

const secrets = () => require("@/services/device/secrets")
const files = (): Files => require("@/services/device/files").files
const bytes = (text: string) => new TextEncoder().encode(text)

describe("secrets", () => {
  test("can be read on a locked phone after a cold start", async () => {
    await secrets().writeSecret("session", "token")
    await phone.kill()
    await phone.lock()
    expect(await secrets().readSecret("session")).toBe("token")
    await secrets().deleteSecret("session")
    expect(await secrets().readSecret("session")).toBeNull()
    expect(phone.keychain.size).toBe(0)
  })

  test("a read error throws, so it can't pass for a sign-out", async () => {
    await secrets().writeSecret("session", "token")
    phone.keychainBroken = true
    await expect(secrets().readSecret("session")).rejects.toThrow()
  })

  test("a reinstall starts signed out, though the iOS keychain survives it", async () => {
    await secrets().writeSecret("session", "token")
    await phone.reinstall()
    expect(phone.keychain.has("session")).toBe(Platform.OS === "ios")
    expect(await secrets().readSecret("session")).toBeNull()
  })
})

describe("key-value", () => {
  test("a full disk throws and keeps the old value", async () => {
    const { keyValue } = require("@/services/device/key-value")
    await keyValue.set("draft", "old")
    phone.diskFull = true
    await expect(keyValue.set("draft", "new")).rejects.toThrow(/full/)
    expect([await keyValue.keys(), await keyValue.get("draft")]).toEqual([["draft"], "old"])
  })

  test("a killed app writes nothing more", async () => {
    const { keyValue } = require("@/services/device/key-value")
    setTimeout(() => phone.storage.set("timer", "fired"), 0)
    await phone.kill()
    void keyValue.set("late", "write")
    await new Promise((resolve) => setTimeout(resolve, 10))
    expect(phone.storage.size).toBe(0)
  })
})

describe("files", () => {
  const server = localServer((_received, response) => response.end("{}"))

  test("outlive a purged cache and a moved app folder", async () => {
    await files().write("ann/outbox/a.png", bytes("first"))
    await files().write("ann/outbox/a.png", bytes("second"))
    const oldUri = await files().uri("ann/outbox/a.png")
    await phone.kill()
    phone.purgeCache()
    phone.moveAppFolder()
    expect(await files().read("ann/outbox/a.png")).toEqual(bytes("second"))
    expect(await files().uri("ann/outbox/a.png")).not.toBe(oldUri)
  })

  test("a full disk throws, and leaves no half-written file and the old one whole", async () => {
    await files().write("ann/old.png", bytes("whole"))
    phone.diskFull = true
    await expect(files().write("ann/new.png", bytes("too much"))).rejects.toThrow(/space/)
    await expect(files().write("ann/old.png", bytes("too much"))).rejects.toThrow(/space/)
    expect([...phone.files]).toEqual([["Documents/ann/old.png", bytes("whole")]])
  })

  test("a kill during a write leaves nothing under the name", async () => {
    void files().write("ann/a.png", bytes("content"))
    await phone.kill()
    expect(phone.files.size).toBe(1)
    expect(await files().exists("ann/a.png")).toBe(false)
    expect(await files().list("ann")).toEqual([])
  })

  test("list and remove keep to their own folder, and absence is fine", async () => {
    for (const name of ["ann/a.pdf", "ann/outbox/b.png", "anna/c.png"]) {
      await files().write(name, bytes(name))
    }
    expect((await files().list("ann")).sort()).toEqual(["ann/a.pdf", "ann/outbox/b.png"])
    await files().removeFolder("ann")
    await files().removeFolder("ann")
    await files().remove("ann/a.pdf")
    expect([await files().list("ann"), await files().list("anna")]).toEqual([[], ["anna/c.png"]])
    await expect(files().formPart("ann/a.pdf")).rejects.toThrow(/no file/)
  })

  test("a form part uploads, where a {uri} part would throw", async () => {
    await files().write("ann/a.png", bytes("the picture"))
    const post = (part: any) => {
      const body = new FormData()
      body.append("file", part)
      return fetch(server.url, { method: "POST", body })
    }
    await post(await files().formPart("ann/a.png"))
    expect(String(server.received[0]?.body)).toMatch(
      /filename="a.png"\r\ncontent-type: image\/png\r\n\r\nthe picture\r\n/,
    )
    const uri = await files().uri("ann/a.png")
    await expect(post({ uri, name: "a.png", type: "image/png" })).rejects.toThrow(/Unsupported/)

    await phone.setAirplaneMode(true)
    await expect(post(await files().formPart("ann/a.png"))).rejects.toThrow(/fetch failed/)
    expect(server.received).toHaveLength(1)
  })

  test("sharing hands the stored file to the share sheet", async () => {
    await files().write("ann/my-data.json", bytes("{}"))
    await require("@/services/device/share").shareFile("ann/my-data.json", "application/json")
    expect(phone.shared).toEqual([
      { name: "my-data.json", bytes: bytes("{}"), mimeType: "application/json" },
    ])
  })
})

test("hashes match Node's, for text and for part of a buffer", async () => {
  const { sha256Hex } = require("@/services/device/crypto")
  const expected = createHash("sha256").update("Żółć").digest("hex")
  expect(await sha256Hex("Żółć")).toBe(expected)
  expect(await sha256Hex(bytes("xxŻółć").subarray(2))).toBe(expected)
})
