import {
  DOCUMENT_TYPE_LABELS,
  documentTypeSchema,
  idSchema,
  lineSchema,
  oversizeMessage,
} from "@cwc/domain"
import { type ReactElement, useRef } from "react"
import { useNavigate } from "react-router"
import * as z from "zod"
import { answerOf, api, byId } from "../../api/client"
import { orBlank } from "../../lib/optional"
import { useCaller, useShares } from "../../session/caller"
import { FormButton } from "../../ui/dialogs"
import { Field, FileField, MenuField } from "../../ui/fields"
import { useSiteNames } from "../sites/site-names"

const revisionSchema = z.object({
  title: lineSchema("the title", 200),
  file: z.instanceof(File, { error: "Choose a PDF." }).superRefine(({ size }, context) => {
    const fault = oversizeMessage("document", size)
    if (fault) context.addIssue(fault)
  }),
})

const uploadSchema = z.object({
  type: documentTypeSchema,
  siteId: orBlank(idSchema),
  ...revisionSchema.shape,
})

/** With `ramsFor`, it asks only for the title and the file. */
export function UploadDocument({ ramsFor }: { ramsFor?: string }): ReactElement {
  const navigate = useNavigate()
  const { siteIds } = useCaller()
  const owners = { ...(useShares().company && { "": "The whole company" }), ...useSiteNames() }
  // If adding it to the site fails, trying again must not upload it a second time.
  const uploaded = useRef(new WeakMap<File, string>())

  async function upload(body: z.output<typeof uploadSchema>): Promise<void> {
    const id =
      uploaded.current.get(body.file) ?? (await answerOf(api.POST("/admin/documents", { body }))).id
    uploaded.current.set(body.file, id)
    if (body.type === "rams" && body.siteId) {
      const { ramsDocIds } = await answerOf(api.GET("/admin/sites/{id}", byId(body.siteId)))
      await api.PATCH("/admin/sites/{id}", {
        ...byId(body.siteId),
        body: { ramsDocIds: [...ramsDocIds, id], expected: { ramsDocIds } },
      })
    }
    if (!ramsFor) await navigate(`/documents/${id}`)
  }

  return (
    <FormButton
      label={ramsFor ? "Upload a RAMS" : "Upload a document"}
      weight={ramsFor ? "secondary" : "main"}
      schema={uploadSchema}
      values={{ title: "", type: "rams", siteId: ramsFor ?? siteIds[0] ?? "" }}
      submitLabel="Upload"
      refusedField="file"
      onSubmit={upload}
      done="Uploaded."
    >
      <Field name="title" label="Title" />
      <FileField name="file" label="PDF" accept="application/pdf" />
      {!ramsFor && (
        <>
          <MenuField name="type" label="Type" options={DOCUMENT_TYPE_LABELS} />
          <MenuField
            name="siteId"
            label="For"
            options={owners}
            hint="A site's crew is asked to sign its RAMS at once. You assign anything else next."
          />
        </>
      )}
    </FormButton>
  )
}

export function ReviseDocument({ id, title }: { id: string; title: string }): ReactElement {
  return (
    <FormButton
      label="Revise"
      title="Issue a new version"
      schema={revisionSchema}
      values={{ title }}
      submitLabel="Issue the new version"
      refusedField="file"
      done="New version issued."
      onSubmit={(body) => api.POST("/admin/documents/{id}/versions", { ...byId(id), body })}
    >
      <p>
        Everyone it is assigned to will be asked to sign again. What they signed before is kept.
      </p>
      <Field name="title" label="Title" />
      <FileField name="file" label="PDF" accept="application/pdf" />
    </FormButton>
  )
}
