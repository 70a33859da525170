import { execFileSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import pg from "pg"
import { settlePort } from "../../src/modes/lifecycle"

const DEBIAN_HOME = "/usr/lib/postgresql"

/** The path of a PostgreSQL program. Debian keeps the server's off PATH. */
export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : []
  const installed = versions.map((version) => join(DEBIAN_HOME, version, "bin", name))
  return installed.findLast((path) => existsSync(path)) ?? name
}

export function pgBouncerProgram(): string {
  return existsSync("/usr/sbin/pgbouncer") ? "/usr/sbin/pgbouncer" : "pgbouncer"
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivileged(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {}
  const id = (flag: string): number => Number(execFileSync("id", [flag, "nobody"]))
  return { uid: id("-u"), gid: id("-g") }
}

interface TempPostgres {
  superuserUrl: string
  crashAndRecover(): void
  stop(): void
}

/** A throwaway cluster on loopback, with fsync on as in production. */
export async function startTempPostgres(settings = ""): Promise<TempPostgres> {
  const folder = mkdtempSync(join(tmpdir(), "cwc-postgres-"))
  const { uid, gid } = unprivileged()
  if (uid && gid) chownSync(folder, uid, gid)
  const run = (program: string, ...args: string[]): unknown =>
    execFileSync(postgresProgram(program), ["-D", "data", ...args], {
      cwd: folder,
      uid,
      gid,
      stdio: "pipe",
    })

  const port = await settlePort(0)
  run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync")
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 ${settings}`
  run("pg_ctl", "-o", options, "-l", "log", "-w", "start")
  const superuserUrl = `postgres://postgres@127.0.0.1:${port}/postgres`
  await runSql(superuserUrl, "create role cwc login createrole")
  return {
    superuserUrl,
    crashAndRecover() {
      run("pg_ctl", "-o", options, "-l", "log", "-m", "immediate", "-w", "restart")
    },
    stop() {
      run("pg_ctl", "-m", "immediate", "stop")
      rmSync(folder, { recursive: true })
    },
  }
}

export async function runSql(connectionString: string, sql: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString })
  await client.connect()
  try {
    return (await client.query(sql)).rows
  } finally {
    await client.end()
  }
}

/** An empty database, owned by an ordinary role as the deployment page sets it up. */
export async function createDatabase(
  superuserUrl: string,
): Promise<{ url: string; superuserUrl: string }> {
  const name = `test_${randomUUID().replaceAll("-", "")}`
  await runSql(superuserUrl, `create database ${name} owner cwc`)
  const inDatabase = new URL(name, superuserUrl).href
  return { url: inDatabase.replace("//postgres@", "//cwc@"), superuserUrl: inDatabase }
}
