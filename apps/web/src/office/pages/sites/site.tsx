import { LANGUAGE_NAMES, LANGUAGES, newSiteSchema, PPE_NAMES, type SiteChanges } from "@cwc/domain"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import * as z from "zod"
import { api, byId } from "../../api/client"
import { readRecord, useWholeList } from "../../api/queries"
import { TaskButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { LongField, TickField, TicksField } from "../../ui/fields"
import { Facts, Prose, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"
import { Table } from "../../ui/table"
import { documentCell } from "../documents/cells"
import { UploadDocument } from "../documents/upload"
import { BoundaryFields, BoundaryFigure } from "./boundary"
import { BLANK_BOUNDARY, boundaryInputSchema } from "./boundary-input"
import { SiteDetailFields, siteDetailsSchema } from "./new-site"
import { type OfficeSite, SiteScreen } from "./site-screen"

interface PartProps {
  site: OfficeSite
}

const changeSite = ({ id }: OfficeSite, body: SiteChanges): Promise<unknown> =>
  api.PATCH("/admin/sites/{id}", { ...byId(id), body })

function editOf<Values>(
  site: OfficeSite,
  valuesOf: (site: OfficeSite) => Values,
): { values: Values; reread: () => Promise<Values> } {
  return {
    values: valuesOf(site),
    reread: () => readRecord("/admin/sites/{id}", { path: { id: site.id } }).then(valuesOf),
  }
}

const boundaryFormSchema = z.object({ boundary: boundaryInputSchema })
const ramsSchema = newSiteSchema.pick({ ramsDocIds: true })
const TRANSLATED = LANGUAGES.filter((language) => language !== "en")

function Details({ site }: PartProps): ReactElement {
  const { assemblyPoint, requiredPpe } = site
  return (
    <Section
      title="Details"
      actions={
        <FormButton
          label="Edit the details"
          schema={siteDetailsSchema}
          {...editOf(site, (held) => ({
            name: held.name,
            assemblyPoint: held.assemblyPoint ?? "",
            requiredPpe: held.requiredPpe,
          }))}
          submitLabel="Save"
          onSubmit={(body) => changeSite(site, body)}
          done="Saved. Print the poster again to show the change."
        >
          <SiteDetailFields />
        </FormButton>
      }
    >
      <Facts
        facts={{
          "Fire assembly point": assemblyPoint ?? "Not set",
          "Required PPE": requiredPpe.map((item) => PPE_NAMES[item]).join(", ") || "None listed",
        }}
      />
    </Section>
  )
}

function RamsChoices({ site }: PartProps): ReactElement {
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

function Rams({ site }: PartProps): ReactElement {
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
            onSubmit={(body) => changeSite(site, body)}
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

/** Nobody should sign a translation of older words without someone having chosen that. */
function agreementSchemaFor(site: OfficeSite): z.ZodType<SiteChanges, FieldValues> {
  return newSiteSchema
    .pick({ masterAgreementText: true, agreementTranslations: true })
    .extend({ translationsHold: z.boolean() })
    .transform(({ translationsHold, ...texts }, context) => {
      if (translationsHold || texts.masterAgreementText === site.masterAgreementText) return texts
      for (const language of TRANSLATED) {
        const text = texts.agreementTranslations?.[language]
        if (!text || text !== site.agreementTranslations[language]) continue
        context.addIssue({
          code: "custom",
          path: ["agreementTranslations", language],
          message: "The English has changed. Change this too, empty it, or tick below.",
        })
      }
      return texts
    })
}

function Agreement({ site }: PartProps): ReactElement {
  const texts: Record<string, string> = {
    en: site.masterAgreementText,
    ...site.agreementTranslations,
  }
  return (
    <Section
      title="Master safety agreement"
      about={`Version ${site.agreementVersion}. Signed declarations keep the words that were shown.`}
      actions={
        <FormButton
          label="Edit the agreement"
          schema={agreementSchemaFor(site)}
          {...editOf(site, ({ masterAgreementText, agreementTranslations }) => ({
            masterAgreementText,
            agreementTranslations: Object.fromEntries(
              TRANSLATED.map((language) => [language, agreementTranslations[language] ?? ""]),
            ),
            translationsHold: false,
          }))}
          submitLabel="Save"
          onSubmit={(body) => changeSite(site, body)}
          done="Saved."
        >
          <LongField name="masterAgreementText" label="English" rows={10} />
          {TRANSLATED.map((language) => (
            <LongField
              key={language}
              name={`agreementTranslations.${language}`}
              label={`${LANGUAGE_NAMES[language]} (optional)`}
            />
          ))}
          {Object.keys(site.agreementTranslations).length > 0 && (
            <TickField
              name="translationsHold"
              label="The translations still say the same as the English"
            />
          )}
        </FormButton>
      }
    >
      <Facts
        facts={Object.fromEntries(
          LANGUAGES.map((language) => [
            LANGUAGE_NAMES[language],
            texts[language] && <Prose lang={language}>{texts[language]}</Prose>,
          ]),
        )}
      />
    </Section>
  )
}

function GateControls({ site }: PartProps): ReactElement {
  return (
    <Section
      title="Gate"
      about="Replace the poster if a picture of it is being passed round. Close the site when the job ends."
      actions={
        <>
          <ConfirmButton
            label="Replace the poster"
            done="The old poster has stopped. Print the new one."
            run={() => api.POST("/admin/sites/{id}/rotate-qr", byId(site.id))}
          >
            Every poster printed for {site.name} stops working at once. Nobody can check in until
            the new one is up.
          </ConfirmButton>
          {site.active ? (
            <ConfirmButton
              label="Close the site"
              weight="danger"
              done="Site closed."
              run={() => changeSite(site, { active: false })}
            >
              Nobody will be able to check in at {site.name}. Its records stay, and you can open it
              again.
            </ConfirmButton>
          ) : (
            <TaskButton done="Site opened." run={() => changeSite(site, { active: true })}>
              Open the site again
            </TaskButton>
          )}
        </>
      }
    />
  )
}

export function SitePage(): ReactElement {
  return (
    <SiteScreen>
      {(site) => (
        <>
          <Details site={site} />
          <Section
            title="Boundary"
            actions={
              <FormButton
                label="Change the boundary"
                schema={boundaryFormSchema}
                values={{ boundary: BLANK_BOUNDARY }}
                submitLabel="Save"
                onSubmit={(body) => changeSite(site, body)}
                done="Saved."
              >
                <BoundaryFields />
              </FormButton>
            }
          >
            <BoundaryFigure boundary={site.boundary} />
          </Section>
          <Rams site={site} />
          <Agreement site={site} />
          <GateControls site={site} />
        </>
      )}
    </SiteScreen>
  )
}
