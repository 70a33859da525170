import { randomUUID } from "node:crypto"
import { apiClient } from "./api"

export const namesIn = (people: { fullName: string }[]) => people.map(({ fullName }) => fullName)

export async function linkTo(admin: any, site: { id: string }, settings = {}) {
  const link = await admin.post(`/admin/sites/${site.id}/roll-call-links`, settings)
  const { origin, hash } = new URL(link.url)
  return { link, api: apiClient(origin, hash.slice(1)) }
}

export async function keyFor(
  server: { url: string },
  admin: any,
  role: string,
  siteIds?: string[],
) {
  const { key } = await admin.post("/admin/keys", {
    name: `${role} ${randomUUID()}`,
    role,
    siteIds,
  })
  return apiClient(server.url, key)
}

export const gateEntry = (details: object) => ({
  clientId: randomUUID(),
  at: new Date().toISOString(),
  ...details,
})

/** A whole roll call in one request, in which these people are ticked safe. Gives its id. */
export async function holdDrill(
  warden: any,
  personIds: string[] = [],
  at = new Date().toISOString(),
) {
  const startId = randomUUID()
  const marks = [
    { type: "start", replaces: [] },
    ...personIds.map((personId) => ({
      type: "tick",
      personId,
      answer: "safe",
      replaces: [],
      stayKeys: [],
    })),
    { type: "end", kind: "drill" },
  ].map((content, index) => ({ id: index === 0 ? startId : randomUUID(), startId, at, content }))
  await warden.post("/roll-call/marks", { phoneId: randomUUID(), marks })
  return startId
}
