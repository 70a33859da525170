import { APP_NAME, INVITE_PATH } from "@cwc/domain"
import type { FastifyBaseLogger } from "fastify"
import { loggableError } from "../logging"
import type { Services } from "../services"
import type { WorkerRecord } from "./records"

export interface Invitation {
  inviteUrl: string
  inviteMailed: boolean
}

/** A mail failure is reported, not thrown: the worker exists and can sign in by address. */
export async function sendInvitation(
  worker: WorkerRecord,
  inviteToken: string,
  { publicUrl, mailer }: Services,
  log: FastifyBaseLogger,
): Promise<Invitation> {
  const inviteUrl = `${publicUrl}/${INVITE_PATH}/${inviteToken}`
  try {
    await mailer.send({
      to: worker.email,
      subject: `${worker.employerName} has invited you to ${APP_NAME}`,
      text: [
        `Hello ${worker.fullName},`,
        `${worker.employerName} uses ${APP_NAME} for site check-in and the fire roll call. Open this link on your phone to sign in:`,
        inviteUrl,
        "Or open the app and enter this e-mail address.",
      ].join("\n\n"),
    })
    return { inviteUrl, inviteMailed: true }
  } catch (error) {
    log.error({ failure: loggableError(error) }, "invitation not mailed")
    return { inviteUrl, inviteMailed: false }
  }
}
