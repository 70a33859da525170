import { APP_NAME, type InviteLookup, type Translator } from "@cwc/domain"
import type { FastifyRequest } from "fastify"
import * as z from "zod"
import { translatorOf } from "../http/request-language"
import { defineRoute, type Route } from "../http/route"
import type { Mail } from "../mail/mailer"
import { networkOf } from "../rate-limits/network"
import { issueAuthorizationCode, switchEmployer } from "./authorization-codes"
import { type AuthorizationRequest, requestIn } from "./authorization-request"
import { backToClient } from "./client"
import {
  checkCodeSchema,
  chooseEmployerSchema,
  codeAcceptedSchema,
  codeSentSchema,
  sendCodeSchema,
} from "./code-schemas"
import type { SignIn } from "./context"
import { findInvitee, type Invitee, maskAddress, readHint } from "./invitees"
import { CODE_MINUTES, type CodeUser } from "./mailed-codes"
import { SIGN_IN_PATHS } from "./paths"

function codeMail({ t }: Translator, to: string, code: string): Mail {
  return {
    to,
    subject: t("{{code}} is your {{app}} code", { code, app: APP_NAME }),
    text: [
      t("Your sign-in code is {{code}}", { code }),
      t(
        "It works once, for {{minutes}} minutes. Don't give it to anyone, even your employer: they could sign documents as you.",
        { minutes: CODE_MINUTES },
      ),
      t("If you didn't ask for it, you can ignore this e-mail."),
    ].join("\n\n"),
  }
}

interface Attempt {
  authorization: AuthorizationRequest
  lookup: InviteLookup
  user: Invitee & CodeUser
}

async function readAttempt(
  signIn: SignIn,
  body: { oauthQuery: string; loginHint: string },
  { ip }: FastifyRequest,
): Promise<Attempt> {
  const network = networkOf(ip)
  const authorization = await requestIn(signIn.requests, body.oauthQuery)
  const lookup = await readHint(signIn, body.loginHint)
  const invitee = await findInvitee(signIn, lookup, network)
  const user = { ...invitee, network, attempt: authorization.codeChallenge }
  return { authorization, lookup, user }
}

/** The requests that the sign-in page makes. */
export function codeRoutes(signIn: SignIn): Route[] {
  const { system, publicUrl, hints } = signIn

  const sendCode = defineRoute({
    method: "POST",
    url: SIGN_IN_PATHS.sendCode,
    callers: [],
    summary: "Mail a code, unless this sign-in already has one",
    hidden: true,
    body: sendCodeSchema,
    response: codeSentSchema,
    async handle({ body, request, services }) {
      const { lookup, user } = await readAttempt(signIn, body, request)
      const [{ email, companyId, workerId }] = user.employments
      await services.codes.send({
        ...user,
        companyId,
        workerId,
        replace: body.replace,
        mail: (code) => codeMail(translatorOf(request), email, code),
      })
      return { sentTo: maskAddress(email), loginHint: await hints.seal(lookup) }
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
    async handle({ body, request, services }) {
      const { authorization, user } = await readAttempt(signIn, body, request)
      await services.codes.check({ ...user, code: body.code })

      const employers = user.employments
      const { code, ticket } = await issueAuthorizationCode(system, employers[0], authorization)
      const redirectUrl = backToClient(publicUrl, authorization, { code })
      return { redirectUrl, ...(employers.length > 1 && { choice: { ticket, employers } }) }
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
      await switchEmployer(system, body.ticket, body.companyId)
      return {}
    },
  })

  return [sendCode, checkCode, chooseEmployer]
}
