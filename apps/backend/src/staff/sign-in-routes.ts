import { APP_NAME, emailSchema, idSchema } from "@cwc/domain"
import { eq } from "drizzle-orm"
import * as z from "zod"
import type { Db } from "../db/database"
import { companies } from "../db/schema/companies"
import { staff, staffTokens } from "../db/schema/staff"
import { Refusal } from "../http/refusals"
import { defineRoute, type Route } from "../http/route"
import type { Mail } from "../mail/mailer"
import type { Limiter } from "../rate-limits/limiter"
import { networkOf } from "../rate-limits/network"
import { sha256Hex } from "../secrets"
import { CODE_MINUTES, type CodeUser, typedCodeSchema } from "../sign-in/mailed-codes"
import { issueStaffToken, STAFF_TOKEN_DAYS } from "./tokens"

const attemptSchema = z.object({
  email: emailSchema,
  attemptId: idSchema.describe("A random id that this browser uses for both steps."),
})

interface Membership {
  id: string
  companyId: string
  companyName: string
}

interface Attempt extends CodeUser {
  memberships: [Membership, ...Membership[]]
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your ${APP_NAME} office code`,
    text: [
      `Your code for the office is ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. Don't give it to anyone: they could read your workers' records.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  }
}

/** Nobody is signed in yet, so these use the system's role. */
export function staffSignInRoutes(system: Db, limiter: Limiter): Route[] {
  async function readAttempt(body: z.infer<typeof attemptSchema>, ip: string): Promise<Attempt> {
    const network = networkOf(ip)
    // Counted first, so that a network past its limit can't tell known addresses from unknown.
    await limiter.take("staffMissesByNetwork", network)
    const [first, ...others] = await system
      .select({ id: staff.id, companyId: staff.companyId, companyName: companies.name })
      .from(staff)
      .innerJoin(companies, eq(companies.id, staff.companyId))
      .where(eq(staff.email, body.email))
      .orderBy(companies.name)
    if (!first) {
      throw new Refusal(
        "no_invitation",
        "That address isn't on the staff. Ask an owner to invite you.",
      )
    }
    await limiter.giveBack("staffMissesByNetwork", network)
    // The prefix keeps these codes apart from the same person's codes as a worker.
    const account = `staff:${body.email}`
    return { account, attempt: body.attemptId, network, memberships: [first, ...others] }
  }

  const sendCode = defineRoute({
    method: "POST",
    url: "/auth/staff/code",
    callers: [],
    operationId: "sendStaffCode",
    summary: "Mail a sign-in code to someone on the staff",
    body: attemptSchema.extend({
      replace: z.boolean().optional().describe("Mails another code though this attempt has one."),
    }),
    response: z.object({}),
    async handle({ body, request, services }) {
      const attempt = await readAttempt(body, request.ip)
      await services.codes.send({
        ...attempt,
        companyId: attempt.memberships[0].companyId,
        replace: body.replace,
        mail: (code) => codeMail(body.email, code),
      })
      return {}
    },
  })

  const signIn = defineRoute({
    method: "POST",
    url: "/auth/staff/sign-in",
    callers: [],
    operationId: "signInStaff",
    summary: `Swap a mailed code for a ${STAFF_TOKEN_DAYS}-day token for each of that address's companies`,
    body: attemptSchema.extend({ code: typedCodeSchema }),
    response: z.object({
      accounts: z.array(
        z.object({ companyId: idSchema, companyName: z.string(), token: z.string() }),
      ),
    }),
    async handle({ body, request, services }) {
      const attempt = await readAttempt(body, request.ip)
      await services.codes.check({ ...attempt, code: body.code })
      const accounts = attempt.memberships.map(async (membership) => ({
        ...membership,
        token: await issueStaffToken(system, membership),
      }))
      return { accounts: await Promise.all(accounts) }
    },
  })

  const signOut = defineRoute({
    method: "POST",
    url: "/auth/staff/sign-out",
    callers: [],
    operationId: "signOutStaff",
    summary: "End a staff token",
    body: z.object({ token: z.string() }),
    response: z.object({}),
    async handle({ body }) {
      await system.delete(staffTokens).where(eq(staffTokens.tokenHash, sha256Hex(body.token)))
      return {}
    },
  })

  return [sendCode, signIn, signOut]
}
