import { spawn } from "node:child_process"
import { once } from "node:events"
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { type AddressInfo, connect, createServer, type Socket } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { vi } from "vitest"
import { LOOPBACK, settlePort } from "../../src/modes/lifecycle"
import { pgBouncerProgram, runSql, unprivileged } from "./temp-postgres"

const atPort = (url: string, port: number) => Object.assign(new URL(url), { port }).href

/** A network path to the database, whose open connections can go silent without being closed. */
export async function startRelay(databaseUrl: string) {
  const sockets: Socket[] = []
  const relay = createServer((client) => {
    const database = connect(Number(new URL(databaseUrl).port), LOOPBACK)
    for (const socket of [client, database]) sockets.push(socket.on("error", () => {}))
    client.pipe(database).pipe(client)
  }).listen(0, LOOPBACK)
  await once(relay, "listening")
  return {
    url: atPort(databaseUrl, (relay.address() as AddressInfo).port),
    silence: () => sockets.forEach((socket) => socket.unpipe().pause()),
    stop() {
      relay.close()
      for (const socket of sockets) socket.destroy()
    },
  }
}

/** PgBouncer in transaction mode, taking a different one of its few sessions each time. */
export async function startPgBouncer(databaseUrl: string) {
  const folder = mkdtempSync(join(tmpdir(), "cwc-pgbouncer-"))
  chmodSync(folder, 0o755)
  const port = await settlePort(0)
  const settings = `[databases]
* = host=${LOOPBACK} port=${new URL(databaseUrl).port} user=cwc
[pgbouncer]
listen_addr = ${LOOPBACK}
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = transaction
default_pool_size = 3
server_round_robin = 1
`
  writeFileSync(join(folder, "pgbouncer.ini"), settings)
  const child = spawn(pgBouncerProgram(), ["pgbouncer.ini"], {
    cwd: folder,
    stdio: "ignore",
    ...unprivileged(),
  })
  const url = atPort(databaseUrl, port)
  await vi.waitFor(() => runSql(url, "select"), 10_000)
  return {
    url,
    stop() {
      child.kill("SIGKILL")
      rmSync(folder, { recursive: true })
    },
  }
}
