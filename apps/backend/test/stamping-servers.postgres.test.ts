import { spawnSync } from "node:child_process"
import { expect, inject, onTestFinished, test, vi } from "vitest"
import { apiClient } from "./support/api"
import { giveDocument, signRequest, stampedCopyUrl } from "./support/records"
import { spawnStandIn } from "./support/stand-in-process"
import { createDatabase, runSql } from "./support/temp-postgres"

const COPIES = 8

const ps = (...args: string[]) =>
  spawnSync("ps", args, { encoding: "utf8" }).stdout.split("\n").filter(Boolean)

test("copies left by a killed server are made once by the two that follow it", async () => {
  const database = await createDatabase(inject("superuserUrl"))
  async function start() {
    const server = await spawnStandIn({ STAND_IN_DATABASE_URL: database.url })
    onTestFinished(() => server.stop())
    return server
  }
  const first = await start()
  const company = await first.addCompany()
  const worker = await company.addWorker()
  const signings = []
  for (let count = 0; count < COPIES; count++) {
    signings.push({ ...(await giveDocument(company, worker)), request: await signRequest(worker) })
  }
  const children = ps("-o", "pid=,args=", "--ppid", String(first.pid))
  const pdfWorker = Number.parseInt(children.find((line) => line.includes("cwc-stamping"))!)

  // Paused, so that the server dies with one copy in hand and the rest waiting.
  process.kill(pdfWorker, "SIGSTOP")
  try {
    for (const { id, request } of signings)
      await worker.api.post(`/assignments/${id}/sign`, request)
    await first.stop("SIGKILL")
  } finally {
    process.kill(pdfWorker, "SIGCONT")
  }
  const stillRunning = () =>
    ps("-o", "stat=", "-p", String(pdfWorker)).filter((stat) => stat[0] !== "Z")
  await vi.waitFor(() => expect(stillRunning()).toEqual([]), { timeout: 20_000 })

  const [second] = await Promise.all([start(), start()])
  const api = apiClient(second.url, worker.token)
  for (const assignment of signings) await stampedCopyUrl({ api }, assignment)
  const [totals] = await runSql(
    database.superuserUrl,
    `select (select count(*)::int from files where purpose = 'stamped_copy') as copies,
      (select sum(stamp_attempts)::int from document_signatures) as attempts`,
  )
  expect(totals).toEqual({ copies: COPIES, attempts: COPIES + 1 })
})
