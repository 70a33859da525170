import { PPE_NAMES } from "@cwc/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { api, byId } from "../../api/client"
import { TaskButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { Facts, Section } from "../../ui/layout"
import { Agreement } from "./agreement"
import { BoundaryFields, BoundaryFigure } from "./boundary"
import { BLANK_BOUNDARY, boundaryInputSchema } from "./boundary-input"
import { SiteDetailFields, siteDetailsSchema } from "./new-site"
import { Rams } from "./rams"
import { changeSite, editOf } from "./site-edits"
import { type OfficeSite, SiteScreen } from "./site-screen"

const boundaryFormSchema = z.object({ boundary: boundaryInputSchema })

function Details({ site }: { site: OfficeSite }): ReactElement {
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

function GateControls({ site }: { site: OfficeSite }): ReactElement {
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
