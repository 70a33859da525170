import { expect, test } from "vitest"
import { serveSettings } from "../src/modes/serve-settings"

const GOOD = {
  DATABASE_URL: "postgres://cwc@127.0.0.1/cwc",
  PUBLIC_URL: "https://Checkin.example.com/",
  SMTP_URL: "smtp://mail.example.com",
  OPERATOR_KEY: "o".repeat(32),
  AUTH_SECRET: "s".repeat(32),
}

test("by default only a proxy on the same machine can reach the server or speak for callers", () => {
  const settings = serveSettings.parse(GOOD)
  expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 3000, TRUST_PROXY: ["loopback"] })
  expect(settings.PUBLIC_URL.origin).toBe("https://checkin.example.com")
})

test.each([
  ["TRUST_PROXY", "10.0.0.0/24, ::1", ["10.0.0.0/24", "::1"]],
  ["TRUST_PROXY", "none", []],
  ["DATABASE_POOL_SIZE", " 4", 4],
  ["MAIL_FROM", '"Site Office" <a@example.com>', { name: "Site Office", address: "a@example.com" }],
  ["MAIL_FROM", "a@example.com", { name: "Construction Worker Check", address: "a@example.com" }],
])("%s=%s is understood", (name, value, meaning) => {
  expect(serveSettings.parse({ ...GOOD, [name]: value })[name]).toEqual(meaning)
})

test.each([
  ["DATABASE_URL", "./data"],
  ["PUBLIC_URL", "http://checkin.example.com"],
  ["PUBLIC_URL", "checkin.example.com"],
  ["PUBLIC_URL", "https://example.com/checkin"],
  ["SMTP_URL", "mail.example.com:587"],
  ["SMTP_URL", "smtp://user:100%@mail.example.com"],
  ["MAIL_FROM", "Site Office"],
  ["OPERATOR_KEY", "short"],
  ["AUTH_SECRET", "short"],
  ["PORT", "eighty"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "0.0.0.0/0"],
  ["TRUST_PROXY", "10.0.0.0/8, ::/0"],
  ["DATABASE_POOL_SIZE", "0"],
])("%s=%s is refused by name", (name, value) => {
  const { error } = serveSettings.safeParse({ ...GOOD, [name]: value })
  expect(error?.issues).toMatchObject([{ path: [name], message: expect.stringMatching(/^must /) }])
})
