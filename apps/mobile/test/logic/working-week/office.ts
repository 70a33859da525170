import { randomUUID } from "node:crypto"
import { sql } from "drizzle-orm"

const ATTENDANCE_TABLES = ["attendance", "attendance_corrections", "declarations"].map((name) =>
  sql.identifier(name),
)

/** A firm with one worker and two sites, run through the admin API. */
export async function openOffice(server) {
  const company = await server.addCompany()
  const { admin } = company
  const worker = await company.addWorker()
  const sites = [
    await company.addSite([worker]),
    await company.addSite([worker], { name: "Second Street" }),
  ]
  const withdrawnAt = new Map<string, number>()
  let edits = 0

  const edit = async (site, changes) =>
    Object.assign(site, await admin.patch(`/admin/sites/${site.id}`, changes))
  const records = async () => (await admin.get("/admin/attendance")).items

  async function asSuperuser(work) {
    const db = server.database.system
    return db.transaction(async (tx) => {
      await tx.execute(sql`set local role none`)
      return work(tx)
    })
  }

  return {
    worker,
    sites,
    withdrawnAt,
    records,
    rename: (site) => edit(site, { name: `Phase ${++edits}` }),
    changeAgreement: (site) => edit(site, { masterAgreementText: `Rules, issue ${++edits}.` }),

    async replacePoster(site) {
      withdrawnAt.set(site.qrToken, Date.now())
      Object.assign(site, await admin.post(`/admin/sites/${site.id}/rotate-qr`))
    },

    signIn: (site) =>
      admin.post(`/admin/sites/${site.id}/arrivals`, {
        clientId: randomUUID(),
        at: new Date().toISOString(),
        workerId: worker.id,
      }),

    async closeVisit() {
      const open = (await records()).find(({ state }) => state === "on_site")
      if (open) await admin.post(`/admin/attendance/${open.id}/check-out`, {})
    },

    /** The site whose fire roll call lists the worker. */
    async listedAt(): Promise<string | undefined> {
      for (const { id } of sites) {
        if ((await admin.get(`/admin/sites/${id}/roll-call`)).onSite.length > 0) return id
      }
    },

    /** Copies the worker's attendance rows, and gives a way to put the copy back in their place. */
    async backUp() {
      const saved = new Map()
      await asSuperuser(async (db) => {
        for (const table of ATTENDANCE_TABLES) {
          const { rows } = await db.execute(
            sql`select coalesce(json_agg(t), '[]')::text as json from ${table} t where worker_id = ${worker.id}`,
          )
          saved.set(table, rows[0].json)
        }
      })
      return () =>
        asSuperuser(async (db) => {
          for (const table of ATTENDANCE_TABLES.toReversed())
            await db.execute(sql`delete from ${table} where worker_id = ${worker.id}`)
          for (const [table, json] of saved)
            await db.execute(sql`insert into ${table} overriding system value
              select * from json_populate_recordset(null::${table}, ${json}::text::json)`)
        })
    },
  }
}
