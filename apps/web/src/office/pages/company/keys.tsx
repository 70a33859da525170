import { formatInstant, lineSchema } from "@cwc/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { answerOf, api, byId } from "../../api/client"
import { useList } from "../../api/queries"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { Field } from "../../ui/fields"
import { Muted } from "../../ui/layout"
import { Secret } from "../../ui/secret"
import { PagedTable } from "../../ui/table"
import { AccessFields, accessSchema, AccessSummary, LEAST_ACCESS } from "./access"
import { CompanyScreen } from "./company-screen"

const keySchema = z.object({ name: lineSchema("the key's name", 120), access: accessSchema })

export function KeysPage(): ReactElement {
  const list = useList("/admin/keys")
  return (
    <CompanyScreen
      actions={
        <FormButton
          label="Make a key"
          weight="main"
          schema={keySchema}
          values={{ name: "", access: LEAST_ACCESS }}
          submitLabel="Make the key"
          onSubmit={({ name, access }) =>
            answerOf(api.POST("/admin/keys", { body: { name, ...access } }))
          }
          outcome={({ key }) => <Secret kind="key" secret={key} />}
        >
          <Field
            name="name"
            label="Name"
            hint="Name the program that will use it. Workers see this in their access log."
          />
          <AccessFields />
        </FormButton>
      }
    >
      <Muted>
        A key lets another program, such as your payroll system, use <a href="/docs">the API</a>.
        People need none.
      </Muted>
      <PagedTable
        label="Keys"
        list={list}
        empty={["No keys", "Make one when a program needs your records."]}
        columns={{
          Name: ({ name }) => <b className="font-semibold">{name}</b>,
          Role: (key) => <AccessSummary {...key} />,
          Made: ({ createdAt, issuedBy }) => (
            <>
              {formatInstant(createdAt)}
              {issuedBy && <Muted>by {issuedBy}</Muted>}
            </>
          ),
        }}
        actions={({ id, name }) => (
          <ConfirmButton
            label="Revoke"
            title={`Revoke ${name}?`}
            done="Key revoked."
            run={() => api.DELETE("/admin/keys/{id}", byId(id))}
          >
            Any program that uses it stops working at once.
          </ConfirmButton>
        )}
      />
    </CompanyScreen>
  )
}
