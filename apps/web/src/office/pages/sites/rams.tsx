import { newSiteSchema } from "@cwc/domain"
import type { ReactElement } from "react"
import { useWholeList } from "../../api/queries"
import { FormButton } from "../../ui/dialogs"
import { TicksField } from "../../ui/fields"
import { Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Table } from "../../ui/table"
import { documentCell } from "../documents/cells"
import { UploadDocument } from "../documents/upload"
import { editOf } from "./site-edits"
import type { OfficeSite } from "./site-screen"

const ramsSchema = newSiteSchema.pick({ ramsDocIds: true })

function RamsChoices({ site }: { site: OfficeSite }): ReactElement {
  return (
    <Loaded query={useWholeList("/admin/documents", { query: { type: "rams" } })}>
      {(documents) => {
        const usable = documents.filter(({ siteId }) => !siteId || siteId === site.id)
        const options = Object.fromEntries(
          [...site.rams, ...usable].map(({ id, title }) => [id, title]),
        )
        return (
          <TicksField
            name="ramsDocIds"
            label="This site's RAMS"
            options={options}
            hint="One that isn't listed needs uploading first."
          />
        )
      }}
    </Loaded>
  )
}

export function Rams({ site }: { site: OfficeSite }): ReactElement {
  return (
    <Section
      title="RAMS"
      about="Everyone in the crew is asked to sign these."
      actions={
        <>
          <UploadDocument ramsFor={site.id} />
          <FormButton
            label="Choose RAMS"
            schema={ramsSchema}
            {...editOf(site, ({ ramsDocIds }) => ({ ramsDocIds }))}
            submitLabel="Save"
            done="Saved."
          >
            <RamsChoices site={site} />
          </FormButton>
        </>
      }
    >
      <Table
        label="RAMS"
        items={site.rams}
        keyOf={({ id }) => id}
        columns={{ Document: documentCell }}
        empty={["No RAMS yet", "Upload one, or choose from those that you have."]}
      />
    </Section>
  )
}
