import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import type { Sabotage } from "./simulation/app"
import { simulateSeeds } from "./simulation/simulate"
import { modelBackend } from "./support/model-backend"
import { startRealBackend } from "./support/real-backend"

const acknowledgesBeforeWriting: Sabotage = {
  storage: ({ keyValue, files }) => ({
    files,
    keyValue: {
      ...keyValue,
      set: async (key, value) => void keyValue.set(key, value).catch(() => {}),
    },
  }),
}

const changesClientIds: Sabotage = {
  fetch: (fetch) => (url, init) => {
    if (typeof init.body !== "string") return fetch(url, init)
    const body = JSON.stringify({ ...JSON.parse(init.body), clientId: randomUUID() })
    return fetch(url, { ...init, body })
  },
}

const including = (words: string) => expect.stringContaining(words)

test("everything shown as saved arrives once and in order, or is under Not accepted", async () => {
  const { problems, tally } = await simulateSeeds({ seeds: 200 }, modelBackend)
  expect(problems).toEqual([])
  // A clean run means little unless the rare things happened in it.
  for (const event of [
    "resubmitted",
    "dismissed",
    "failed remove",
    "shown as unknown",
    "lands late",
  ])
    expect(tally[event], event).toBeGreaterThan(10)
})

test("the simulation catches storage that acknowledges before it writes", async () => {
  const { problems } = await simulateSeeds({ seeds: 30 }, modelBackend, acknowledgesBeforeWriting)
  expect(problems).toContainEqual(including("lost: checkIn"))
})

test("the simulation catches clientIds that change on the wire", async () => {
  const { problems } = await simulateSeeds({ seeds: 30 }, modelBackend, changesClientIds)
  expect(problems).toContainEqual(including("stored twice: checkIn"))
})

test("the real server's records agree, and show a changed clientId too", async (context) => {
  const server = await startRealBackend()
  context.onTestFinished(() => server.stop())
  const { problems, tally } = await simulateSeeds({ seeds: 8 }, () => server)
  expect(problems).toEqual([])
  expect(tally["shown as saved"]).toBeGreaterThan(40)

  const broken = await simulateSeeds({ seeds: 3 }, () => server, changesClientIds)
  expect(broken.problems).toContainEqual(including("stored twice"))
}, 240_000)
