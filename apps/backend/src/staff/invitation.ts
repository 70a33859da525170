import { APP_NAME, inviteeEmailSchema, lineSchema, OFFICE_PATH, type StaffRole } from "@cwc/domain"
import * as z from "zod"
import type { OutgoingMail } from "../mail/outbox"

export const staffInviteeSchema = z.object({
  fullName: lineSchema("their full name", 120),
  email: inviteeEmailSchema,
})
export type StaffInvitee = z.infer<typeof staffInviteeSchema>

const ROLE_PHRASES: Record<StaffRole, string> = {
  owner: "as an owner",
  site_manager: "as a site manager",
  payroll: "to run payroll",
}

/** The link holds no secret: signing in takes a code that is mailed to the same address. */
export function officeLink(publicUrl: string, email: string): string {
  return `${publicUrl}${OFFICE_PATH}#${new URLSearchParams({ email })}`
}

export function staffInvitation(
  publicUrl: string,
  company: { id: string; name: string },
  { fullName, email, role }: StaffInvitee & { role: StaffRole },
): OutgoingMail {
  return {
    kind: "staff_invitation",
    companyId: company.id,
    to: email,
    subject: `You are invited to the ${company.name} office in ${APP_NAME}`,
    text: [
      `Hello ${fullName},`,
      `${company.name} uses ${APP_NAME} for site check-in and the fire roll call. You are invited ${ROLE_PHRASES[role]}. Open the office and sign in:`,
      officeLink(publicUrl, email),
      "There is no password. We mail you a code each time you sign in.",
    ].join("\n\n"),
  }
}
