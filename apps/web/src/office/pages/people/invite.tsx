import { newWorkerSchema } from "@cwc/domain"
import { type ReactElement, useRef } from "react"
import * as z from "zod"
import { answerOf, api, byId, type Schemas } from "../../api/client"
import { FormButton } from "../../ui/dialogs"
import { Field, MenuField } from "../../ui/fields"
import { onlySiteOf, useSiteNames } from "../sites/site-names"

export const workerFormSchema = newWorkerSchema
  .pick({ fullName: true, email: true, trade: true })
  .extend({
    requiredCertTypes: z.string().transform((typed, context) => {
      const { data = [], error } = newWorkerSchema.shape.requiredCertTypes.safeParse(
        typed.split(/[,;]/).filter((type) => type.trim()),
      )
      for (const { message } of error?.issues ?? []) context.addIssue(message)
      return data
    }),
  })

export function WorkerFields({
  isAddressFixed = false,
}: {
  isAddressFixed?: boolean
}): ReactElement {
  return (
    <>
      <Field name="fullName" label="Full name" />
      <Field
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        readOnly={isAddressFixed}
        hint={
          isAddressFixed
            ? "An address is fixed once its owner has signed in."
            : "One that they can read on their phone."
        }
      />
      <Field name="trade" label="Trade" />
      <Field
        name="requiredCertTypes"
        label="Required cards (optional)"
        hint="Separate them with commas: CSCS, IPAF"
      />
    </>
  )
}

const invitationSchema = workerFormSchema.extend({ siteId: z.string() })

export const NO_CREW = { "": "No site yet" }

export function InviteWorker(): ReactElement {
  const sites = useSiteNames({ openOnly: true })
  // If joining the crew fails, trying again must not invite them a second time.
  const halfDone = useRef<Schemas["InvitedWorker"]>(null)
  async function invite({
    siteId,
    ...body
  }: z.output<typeof invitationSchema>): Promise<Schemas["InvitedWorker"]> {
    const worker =
      halfDone.current?.email === body.email
        ? halfDone.current
        : await answerOf(api.POST("/admin/workers", { body }))
    halfDone.current = worker
    if (siteId)
      await api.POST("/admin/sites/{id}/crew", { ...byId(siteId), body: { add: [worker.id] } })
    halfDone.current = null
    return worker
  }
  return (
    <FormButton
      label="Invite a worker"
      weight="main"
      schema={invitationSchema}
      values={{
        fullName: "",
        email: "",
        trade: "",
        requiredCertTypes: "",
        siteId: onlySiteOf(sites) ?? "",
      }}
      submitLabel="Send the invitation"
      refusedField="email"
      onSubmit={invite}
      done={describeInvitation}
    >
      <WorkerFields />
      <MenuField
        name="siteId"
        label="Site"
        options={{ ...NO_CREW, ...sites }}
        hint="They can check in only where they are in the crew."
      />
    </FormButton>
  )
}

export function describeInvitation({ email, inviteMailed }: Schemas["InvitedWorker"]): string {
  return inviteMailed
    ? `Invitation mailed to ${email}.`
    : `The mail to ${email} has not gone yet. Follow it under People, Mail.`
}
