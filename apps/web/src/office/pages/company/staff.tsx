import { formatInstant, inviteeEmailSchema, lineSchema, type StaffMember } from "@cwc/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { api, byId } from "../../api/client"
import { readWholeList, useList } from "../../api/queries"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { Field } from "../../ui/fields"
import { Muted } from "../../ui/layout"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { AccessFields, accessSchema, AccessSummary, LEAST_ACCESS } from "./access"
import { CompanyScreen } from "./company-screen"

const memberSchema = z.object({
  fullName: lineSchema("their full name", 120),
  access: accessSchema,
})
const newMemberSchema = memberSchema.extend({ email: inviteeEmailSchema })

function valuesOf({ fullName, role, siteIds }: StaffMember): z.input<typeof memberSchema> {
  return { fullName, access: { role, siteIds } }
}

function memberActions(shown: StaffMember): ReactElement {
  const { id, fullName } = shown
  return (
    <>
      <FormButton
        label="Edit"
        title={`Edit ${fullName}`}
        schema={memberSchema}
        values={valuesOf(shown)}
        reread={async () =>
          valuesOf((await readWholeList("/admin/staff")).find((other) => other.id === id) ?? shown)
        }
        submitLabel="Save"
        done="Saved."
        onSubmit={(_, { access, ...member }) =>
          api.PATCH("/admin/staff/{id}", { ...byId(id), body: { ...member, ...access } })
        }
      >
        <Field name="fullName" label="Full name" />
        <AccessFields />
      </FormButton>
      <ConfirmButton
        label="Remove"
        title={`Remove ${fullName}?`}
        done="Removed."
        run={() => api.DELETE("/admin/staff/{id}", byId(id))}
      >
        They are signed out of the office at once. Any keys or warden links that they hold work
        until you revoke them.
      </ConfirmButton>
    </>
  )
}

export function StaffPage(): ReactElement {
  const list = useList("/admin/staff")
  return (
    <CompanyScreen
      actions={
        <FormButton
          label="Invite to the office"
          weight="main"
          schema={newMemberSchema}
          values={{ fullName: "", email: "", access: LEAST_ACCESS }}
          submitLabel="Send the invitation"
          refusedField="email"
          done="The invitation is on its way."
          onSubmit={({ access, ...member }) =>
            api.POST("/admin/staff", { body: { ...member, ...access } })
          }
        >
          <Field name="fullName" label="Full name" />
          <Field name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
          <AccessFields />
        </FormButton>
      }
    >
      <PagedTable
        label="Staff"
        list={list}
        empty={["No staff yet", "Invite those who will use the office."]}
        columns={{
          Name: ({ fullName, email }) => (
            <b className="font-semibold">
              {fullName}
              <Muted>{email}</Muted>
            </b>
          ),
          Role: (member) => <AccessSummary {...member} />,
          "Last sign-in": ({ lastSignedInAt }) =>
            lastSignedInAt ? formatInstant(lastSignedInAt) : <Pill is={["Not yet", "info"]} />,
        }}
        actions={memberActions}
      />
    </CompanyScreen>
  )
}
