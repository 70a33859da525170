import { randomUUID } from "node:crypto"
import { apiClient } from "./api"

/** Asks for a code as the office does, and reads it from the stand-in's mail. */
export async function askForStaffCode(server, email: string) {
  const attempt = { email, attemptId: randomUUID() }
  await server.anonymous.post("/auth/staff/code", attempt)
  const [newest] = await server.mailTo(email)
  return { ...attempt, code: newest.subject.slice(0, 6) }
}

export async function signInStaff(server, email: string) {
  const entry = await askForStaffCode(server, email)
  return (await server.anonymous.post("/auth/staff/sign-in", entry)).accounts
}

/** Invites someone to a company's staff, and signs them in. */
export async function addStaff(server, company, details = {}) {
  const member = await company.admin.post("/admin/staff", {
    fullName: "Olive Example",
    email: `${randomUUID()}@example.com`,
    role: "owner",
    ...details,
  })
  await server.mailTo(member.email)
  const accounts = await signInStaff(server, member.email)
  const { token } = accounts.find(({ companyId }) => companyId === company.id)
  return { ...member, token, api: apiClient(server.url, token) }
}
