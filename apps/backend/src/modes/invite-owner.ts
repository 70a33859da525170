import { parseArgs } from "node:util"
import { eq, or, sql } from "drizzle-orm"
import { companyNameSchema } from "../companies/records"
import { type Db, onlyRow } from "../db/database"
import { companies } from "../db/schema/companies"
import { staff } from "../db/schema/staff"
import { officeLink, staffInvitation, staffInviteeSchema } from "../staff/invitation"
import { causeOf, connectDatabase, connectMail } from "./production"
import { serveSettings } from "./serve-settings"
import { readSettings } from "./settings"

const USAGE = `Usage: construction-worker-check invite-owner "Example Builders Ltd" "Olive Example" olive@example.com`
const NEW_COMPANY = "new-company"

function fail(...lines: string[]): never {
  console.error(lines.join("\n"))
  process.exit(1)
}

/** Only the first company is created unasked, so that a mistyped name doesn't make a second. */
async function chooseCompany(
  db: Db,
  name: string,
  mayCreate: boolean,
): Promise<typeof companies.$inferSelect> {
  const isNamed = or(
    eq(sql`lower(${companies.name})`, sql`lower(${name})`),
    eq(sql`${companies.id}::text`, name),
  )
  const named = await db.select().from(companies).where(isNamed)
  if (named.length === 1 && !mayCreate) return onlyRow(named)
  if (named.length > 0) {
    const choices = named.map(({ id, createdAt }) => `  ${id}, created ${createdAt}`)
    fail(
      "That name is taken. Choose another for a new company, or give one of these ids in its place:",
      ...choices,
    )
  }
  if (!mayCreate && (await db.$count(companies)) > 0) {
    fail(`No company is called ${name}. Check the spelling, or add --${NEW_COMPANY} to create it.`)
  }
  return onlyRow(await db.insert(companies).values({ name }).returning())
}

const { positionals, values } = parseArgs({ args: process.argv.slice(3), strict: false })
// A mistyped option would otherwise make this person an owner of an existing company.
const unknown = Object.keys(values).find((option) => option !== NEW_COMPANY)
if (unknown) fail(`There is no option --${unknown}. The only one is --${NEW_COMPANY}.`)
if (positionals.length !== 3) fail(USAGE)
const [name, fullName, email] = positionals
const { data: asked, error } = staffInviteeSchema
  .extend({ name: companyNameSchema })
  .safeParse({ name, fullName, email })
if (error) fail(...error.issues.map(({ message }) => message), USAGE)

const settings = readSettings(serveSettings)
const database = await connectDatabase(settings)
const company = await chooseCompany(database.system, asked.name, NEW_COMPANY in values)
const owner = onlyRow(
  await database.system
    .insert(staff)
    .values({ companyId: company.id, fullName: asked.fullName, email: asked.email, role: "owner" })
    .onConflictDoUpdate({
      target: [staff.email, staff.companyId],
      set: { role: "owner", siteIds: [] },
    })
    .returning(),
)
await database.close()

const publicUrl = settings.PUBLIC_URL.origin
console.log(
  `${owner.fullName} is an owner of ${company.name}, and signs in at ${officeLink(publicUrl, owner.email)}`,
)
// Not through the outbox, so that whoever runs this learns now whether mail works.
await connectMail(settings)
  .send(staffInvitation(publicUrl, company, owner))
  .catch((mailError: Error) =>
    fail(`Nobody can sign in until mail works. SMTP_URL didn't work: ${causeOf(mailError)}`),
  )
console.log(`That address has been mailed to ${owner.email}.`)
// The mail connection would keep the process alive.
process.exit(0)
