import { execFile } from "node:child_process"
import { promisify } from "node:util"
import { afterAll, expect, inject, test } from "vitest"
import { OPERATOR_KEY } from "./support/api"
import { startSmtpServer } from "./support/smtp"
import { COMMAND } from "./support/stand-in-process"
import { createDatabase, runSql } from "./support/temp-postgres"

// These tests are one story, in order: each builds on the records of those before it.

const smtp = await startSmtpServer()
afterAll(smtp.stop)
const database = await createDatabase(inject("superuserUrl"))
const env = {
  ...process.env,
  DATABASE_URL: database.url,
  PUBLIC_URL: "https://checkin.example.com",
  SMTP_URL: smtp.url,
  AUTH_SECRET: "auth-secret-for-tests-only-0123456789",
  OPERATOR_KEY,
}

const inviteOwner = (...args: string[]) =>
  promisify(execFile)(process.execPath, [COMMAND, "invite-owner", ...args], { env })
const refusal = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) })
const query = (sql: string) => runSql(database.superuserUrl, sql)
async function staff() {
  const rows = await query(`select concat_ws(', ', name, email, role, cardinality(site_ids)) as line
    from staff join companies on companies.id = company_id order by staff.created_at`)
  return rows.map(({ line }) => line)
}

test("the first company is created, and its owner is mailed", async () => {
  const { stdout } = await inviteOwner("Example Ltd", "Olive Example", " Olive@Example.com")
  expect(stdout).toContain("https://checkin.example.com/office")
  expect(await staff()).toEqual(["Example Ltd, olive@example.com, owner, 0"])
  expect(await smtp.mailTo("olive@example.com")).toHaveLength(1)
})

test.each([
  ["Usage:", ["Example Ltd", "pat@example.com"]],
  ["e-mail address", ["Example Ltd", "Pat", "pat"]],
  ["No company is called", ["Exmaple Ltd", "Pat", "pat@example.com"]],
  ["That name is taken", ["Example Ltd", "Pat", "pat@example.com", "--new-company"]],
  ["no option --new-compnay", ["Example Ltd", "Pat", "pat@example.com", "--new-compnay"]],
])("a mistake is answered with “%s”, and makes nobody an owner", async (words, args) => {
  await expect(inviteOwner(...args)).rejects.toMatchObject(refusal(words))
  expect(await staff()).toHaveLength(1)
})

test("someone already on the staff becomes an owner, with no limit to sites", async () => {
  await query("update staff set role = 'site_manager', site_ids = array[gen_random_uuid()]")
  await inviteOwner("EXAMPLE LTD", "Olive Example", "olive@example.com")
  expect((await staff())[0]).toBe("Example Ltd, olive@example.com, owner, 0")
})

test("a second company is made on request, and one of two namesakes is chosen by its id", async () => {
  await inviteOwner("Second Ltd", "Sue Example", "sue@example.com", "--new-company")
  const [{ id }] = await query(
    "update companies set name = 'example ltd' where name = 'Second Ltd' returning id",
  )
  await expect(inviteOwner("Example Ltd", "Tom", "tom@example.com")).rejects.toMatchObject(
    refusal(id),
  )
  await inviteOwner(id, "Tom", "tom@example.com")
  expect((await staff()).at(-1)).toBe("example ltd, tom@example.com, owner, 0")
})

test("mail that doesn't work is a failure", async () => {
  smtp.state.refusing = true
  await expect(
    inviteOwner("Third Ltd", "Una", "una@example.com", "--new-company"),
  ).rejects.toMatchObject(refusal("until mail works"))
})
