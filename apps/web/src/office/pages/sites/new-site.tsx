import { newSiteSchema, PPE_NAMES, STARTER_AGREEMENT } from "@cwc/domain"
import type { ReactElement } from "react"
import { useNavigate } from "react-router"
import * as z from "zod"
import { answerOf, api } from "../../api/client"
import { useRecord } from "../../api/queries"
import { Field, LongField, TicksField } from "../../ui/fields"
import { Form } from "../../ui/form"
import { Screen } from "../../ui/layout"
import { BoundaryFields } from "./boundary"
import { BLANK_BOUNDARY, boundaryInputSchema } from "./boundary-input"

const { shape } = newSiteSchema

export const siteDetailsSchema = z.object({
  name: shape.name,
  assemblyPoint: shape.assemblyPoint,
  requiredPpe: shape.requiredPpe,
})

const newSiteFormSchema = siteDetailsSchema.extend({
  boundary: boundaryInputSchema,
  masterAgreementText: shape.masterAgreementText,
})

export function SiteDetailFields(): ReactElement {
  return (
    <>
      <Field name="name" label="Site name" />
      <Field name="assemblyPoint" label="Fire assembly point (optional)" />
      <TicksField name="requiredPpe" label="Required PPE" options={PPE_NAMES} />
    </>
  )
}

export function NewSitePage(): ReactElement {
  const navigate = useNavigate()
  const isFirst = useRecord("/admin/site-summaries").data?.items.length === 0
  async function add(body: z.output<typeof newSiteFormSchema>): Promise<void> {
    const { id } = await answerOf(api.POST("/admin/sites", { body }))
    await navigate(isFirst ? "/" : `/sites/${id}/crew`, { replace: true })
  }
  return (
    <Screen
      title="Add a site"
      parent={{ title: "Sites", to: "/sites" }}
      about="You can change all of this later."
    >
      <Form
        schema={newSiteFormSchema}
        submitLabel="Add the site"
        onSubmit={add}
        done="Site added."
        values={{
          name: "",
          assemblyPoint: "",
          requiredPpe: ["hard_hat", "hi_vis", "safety_boots"],
          boundary: BLANK_BOUNDARY,
          masterAgreementText: STARTER_AGREEMENT,
        }}
      >
        <SiteDetailFields />
        <BoundaryFields />
        <LongField
          name="masterAgreementText"
          label="Master safety agreement"
          rows={14}
          hint="Workers accept this at every check-in. It is a starting point: make it say your site's own rules."
        />
      </Form>
    </Screen>
  )
}
