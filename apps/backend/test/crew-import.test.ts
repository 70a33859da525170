import { afterAll, expect, test } from "vitest"
import { form } from "./support/api"
import { startTestServer } from "./support/test-server"
import { workbook } from "./support/workbook"

const server = await startTestServer()
afterAll(server.stop)
const empty = await server.addCompany()

const send = (company: any, file: string | Uint8Array, dryRun = true) =>
  company.admin.send(
    "POST",
    "/admin/workers/import",
    form({ dryRun: String(dryRun) }, typeof file === "string" ? Buffer.from(file) : file),
  )
const outcomes = ({ body }: any) => body.rows.map((row: any) => [row.line, row.outcome])
const crewOf = (size: number) =>
  `Name,Email\n${Array.from({ length: size }, (_, n) => `Sam Sample ${n},s${n}@example.com`).join("\n")}`

test.each([
  [
    "plain",
    "Name,Email,Trade\nŁukasz Próba,l@example.com,Joiner\nAnn O’Test,a@example.com,Roofer",
    [2, 3],
  ],
  [
    "a title, semicolons, empty rows and a byte-order mark",
    "\ufeffCrew, January, 2027\r\n\r\nJob title;E-mail address;Full Name\r\n;;\r\nJoiner; L@Example.com ;Łukasz  Próba\r\n\r\nRoofer;a@example.com;Ann O’Test\r\n",
    [5, 7],
  ],
  [
    "split names, tabs, a note of two lines and a repeated header",
    'Surname\tForename\tNotes\tEmail\tOccupation\nPróba\tŁukasz\t"one\ntwo"\tl@example.com\tJoiner\nSurname\tForename\tNotes\tEmail\tOccupation\nO’Test\tAnn\t\tmailto:a@example.com\tRoofer',
    [2, 5],
  ],
  [
    "Name beside Surname, and another person's address",
    "Manager email,Name,Surname,Email,Trade\nm@example.com,Łukasz,Próba,l@example.com,Joiner\nm@example.com,Ann O’Test,O’Test,a@example.com,Roofer",
    [2, 3],
  ],
  [
    "a workbook with a cover sheet",
    workbook({
      Cover: [["Example Builders"]],
      Crew: [
        [],
        ["January"],
        ["Trade", "Name", "Email"],
        ["Joiner", "Łukasz Próba", "l@example.com"],
        [],
        ["Roofer", "Ann O’Test", "a@example.com"],
      ],
    }),
    [4, 6],
  ],
])("the same crew is read from: %s", async (_, file, lines) => {
  const { body } = await send(empty, file)
  expect(body.rows).toMatchObject([
    {
      line: lines[0],
      outcome: "added",
      values: { fullName: "Łukasz Próba", email: "l@example.com", trade: "Joiner" },
    },
    {
      line: lines[1],
      outcome: "added",
      values: { fullName: "Ann O’Test", email: "a@example.com", trade: "Roofer" },
    },
  ])
  expect((await empty.admin.get("/admin/workers")).items).toEqual([])
})

test("the preview matches the import, which mails nobody and adds nobody twice", async () => {
  const company = await server.addCompany()
  const known = await company.inviteWorker()
  const leaver = await company.inviteWorker()
  await company.admin.post(`/admin/workers/${leaver.id}/deactivate`)
  const file = [
    "Name,Email,Required cards,Phone",
    'Nia New,nia@example.com,"CSCS; First aid",1',
    `Renamed,${known.email}`,
    `Lee Leaver,${leaver.email}`,
    "Nia Again,NIA@example.com",
    "No Address,",
    "?ukasz Pr?ba,lost@example.com",
    "RenÃ©e Test,twice@example.com",
    "Two People,a@example.com; b@example.com",
    "#REF!,ref@example.com",
    "\u001b[32mAnn Test,control@example.com",
  ].join("\n")
  const expected = [
    [2, "added"],
    [3, "exists"],
    [4, "deactivated"],
    [5, "duplicate"],
    ...[6, 7, 8, 9, 10, 11].map((line) => [line, "invalid"]),
  ]

  expect(outcomes(await send(company, file))).toEqual(expected)
  const imported = await send(company, file, false)
  expect(outcomes(imported)).toEqual(expected)
  expect(imported.body.ignoredColumns).toEqual(["Phone"])
  expect(imported.body.rows[2].workerId).toBe(leaver.id)
  expect(await company.admin.get(`/admin/workers/${imported.body.rows[0].workerId}`)).toMatchObject(
    {
      fullName: "Nia New",
      trade: "Not stated",
      requiredCertTypes: ["CSCS", "First aid"],
      invitationState: "not_invited",
    },
  )
  expect(await server.mailTo("nia@example.com")).toEqual([])
  expect((await company.admin.get(`/admin/workers/${known.id}`)).fullName).toBe(known.fullName)
  expect((await send(company, file, false)).body.counts).toMatchObject({ added: 0, exists: 2 })
})

test("two imports at once add each person once", async () => {
  const company = await server.addCompany()
  const [one, other] = await Promise.all([1, 2].map(() => send(company, crewOf(250), false)))
  expect(one.body.counts.added + other.body.counts.added).toBe(250)
  expect((await company.admin.get("/admin/workers/counts")).total).toBe(250)
})

test.each([
  ["Windows-1252", Buffer.from("Name,Email\nRenée,r@example.com", "latin1"), 422, "CSV UTF-8"],
  ["UTF-16", Buffer.from("\ufeffName\tEmail\nAnn\ta@example.com", "utf16le"), 422, "CSV UTF-8"],
  ["an old workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), 422, ".xls"],
  ["a cut-off workbook", workbook({ Crew: [["Name", "Email"]] }).slice(0, 200), 422, "damaged"],
  ["no header", "Ann,a@example.com", 422, "No header"],
  ["nothing", "", 422, "empty"],
  ["two address columns", "Name,Email,E-mail\nAnn,a@example.com,b@example.com", 422, "two columns"],
  ["an unclosed quotation mark", 'Name,Email\n"Ann,a@example.com\nBo,b@example.com', 422, "Line 2"],
  ["10,001 rows", crewOf(10_001), 413, "10,000 rows"],
  ["26 MB when unpacked", workbook({ Crew: [["x".repeat(26 * 2 ** 20)]] }), 413, "25 MB"],
])("a file is refused with its cause: %s", async (_, file, status, cause) => {
  const answer = await send(empty, file, false)
  expect([answer.status, answer.body.error?.message]).toEqual([
    status,
    expect.stringContaining(cause),
  ])
  expect((await empty.admin.get("/admin/workers")).items).toEqual([])
})
