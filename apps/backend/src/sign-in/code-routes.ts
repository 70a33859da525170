import { APP_NAME } from "@cwc/domain"
import { and, eq, gt } from "drizzle-orm"
import * as z from "zod"
import { signInAttempts, signInSessions } from "../db/schema/sign-in"
import { workers } from "../db/schema/workers"
import { Refusal } from "../http/refusals"
import { defineRoute, type Route } from "../http/route"
import { loggableError } from "../logging"
import type { Mail } from "../mail/mailer"
import { networkOf } from "../rate-limits/network"
import {
  attemptForCode,
  attemptIdOf,
  challengeIn,
  closeAttempt,
  hasLiveCode,
  openAttempt,
} from "./attempts"
import {
  checkCodeSchema,
  chooseEmployerSchema,
  codeAcceptedSchema,
  codeSentSchema,
  sendCodeSchema,
} from "./code-schemas"
import type { SignIn } from "./context"
import { activeEmployments, findInvitee, maskAddress, readHint, sealHint } from "./invitees"
import { SIGN_IN_PATHS } from "./paths"
import { aliasOf, CODE_MINUTES } from "./provider"

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your ${APP_NAME} code`,
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. Don't give it to anyone, even your employer: they could sign documents as you.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  }
}

/** The requests that the sign-in page makes. */
export function codeRoutes(signIn: SignIn): Route[] {
  const { system, limiter, provider } = signIn

  // Narrowest first, so that a caller who is already refused uses up nobody else's tries.
  async function spend(kind: "mails" | "guesses", invitee: string, network: string): Promise<void> {
    await limiter.take(`${kind}ByInviteeOnNetwork`, invitee, network)
    await limiter.take(`${kind}ByNetwork`, network)
    await limiter.take(`${kind}ByInvitee`, invitee)
  }

  const sendCode = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.sendCode,
    callers: [],
    summary: "Mail a code, unless this sign-in already has one",
    hidden: true,
    body: sendCodeSchema,
    response: codeSentSchema,
    async handle({ body, request, services }) {
      const network = networkOf(request.ip)
      const challenge = await challengeIn(signIn, body.oauthQuery)
      const lookup = await readHint(signIn, body.loginHint)
      const invitee = await findInvitee(signIn, lookup, network)
      const attemptId = attemptIdOf(signIn, invitee, challenge)
      const [{ email }] = invitee.employments

      if (body.replace || !(await hasLiveCode(system, attemptId))) {
        await spend("mails", invitee.key, network)
        await openAttempt(system, attemptId, invitee)
        const code = await provider.issueCode(attemptId)
        try {
          await services.mailer.send(codeMail(email, code))
        } catch (error) {
          request.log.error({ failure: loggableError(error) }, "sign-in code not mailed")
          await closeAttempt(system, attemptId)
          throw new Refusal("mail_failed")
        }
      }
      return { sentTo: maskAddress(email), loginHint: await sealHint(signIn, lookup) }
    },
  })

  const checkCode = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.checkCode,
    callers: [],
    summary: "Swap a mailed code for the way back to the client",
    hidden: true,
    body: checkCodeSchema,
    response: codeAcceptedSchema,
    async handle({ body, request }) {
      const network = networkOf(request.ip)
      const challenge = await challengeIn(signIn, body.oauthQuery)
      const invitee = await findInvitee(signIn, await readHint(signIn, body.loginHint), network)
      await spend("guesses", invitee.key, network)

      const ownId = attemptIdOf(signIn, invitee, challenge)
      const attemptId = await attemptForCode(signIn, invitee, ownId, body.code)
      const answer = await provider.call("/sign-in/email-otp", {
        email: aliasOf(attemptId),
        otp: body.code,
        oauth_query: body.oauthQuery,
      })
      if (answer.status >= 500) throw new Refusal("server_error")
      if (!answer.ok) {
        throw new Refusal((await hasLiveCode(system, attemptId)) ? "wrong_code" : "code_expired")
      }

      const redirectUrl = z.object({ url: z.string() }).parse(await answer.json()).url
      if (invitee.employments.length === 1) return { redirectUrl }
      const [session] = await system
        .select()
        .from(signInSessions)
        .where(eq(signInSessions.userId, attemptId))
      if (!session) throw new Refusal("sign_in_expired")
      return { redirectUrl, choice: { ticket: session.token, employers: invitee.employments } }
    },
  })

  const chooseEmployer = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.chooseEmployer,
    callers: [],
    summary: "Pick among the employers who invited one address",
    hidden: true,
    body: chooseEmployerSchema,
    response: z.object({}),
    async handle({ body }) {
      const [proven] = await system
        .select({ attemptId: signInAttempts.id, email: workers.email })
        .from(signInSessions)
        .innerJoin(signInAttempts, eq(signInAttempts.id, signInSessions.userId))
        .innerJoin(workers, eq(workers.id, signInAttempts.workerId))
        .where(and(eq(signInSessions.token, body.ticket), gt(signInSessions.expiresAt, new Date())))
      if (!proven) throw new Refusal("sign_in_expired")
      const [chosen] = await activeEmployments(
        system,
        eq(workers.email, proven.email),
        eq(workers.companyId, body.companyId),
      )
      if (!chosen) throw new Refusal("no_invitation")
      await system
        .update(signInAttempts)
        .set({ workerId: chosen.workerId, companyId: chosen.companyId })
        .where(eq(signInAttempts.id, proven.attemptId))
      return {}
    },
  })

  return [sendCode, checkCode, chooseEmployer]
}
