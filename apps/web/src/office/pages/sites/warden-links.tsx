import { DAY_MS, formatDate, formatInstant, lineSchema, londonDate } from "@cwc/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { answerOf, api, byId, type Schemas } from "../../api/client"
import { type PagedList, readWholeList, useList } from "../../api/queries"
import { useRecordId } from "../../lib/address"
import { TaskButton } from "../../ui/buttons"
import { ConfirmButton, FormButton } from "../../ui/dialogs"
import { Field, TickField } from "../../ui/fields"
import { Muted, Row, Section } from "../../ui/layout"
import { Secret } from "../../ui/secret"
import { Pill } from "../../ui/status"
import { PagedTable } from "../../ui/table"
import { useSiteNames } from "./site-names"
import { SiteScreen } from "./site-screen"

type WardenLink = Schemas["RollCallLink"]

export const LAPSING_LINKS = { lapsingWithinDays: 14 }

const linkSchema = z.object({ label: lineSchema("whose link it is", 60), canSignIn: z.boolean() })

function LinkFields(): ReactElement {
  return (
    <>
      <Field name="label" label="Whose link is it?" hint="A name or a post, such as North gate." />
      <TickField
        name="canSignIn"
        label="Can sign people in and out"
        hint="For visitors, and workers who can't scan."
      />
    </>
  )
}

export function NewWardenLink({ siteId }: { siteId: string }): ReactElement {
  return (
    <FormButton
      label="Make a warden link"
      schema={linkSchema}
      values={{ label: "", canSignIn: false }}
      submitLabel="Make the link"
      onSubmit={(body) =>
        answerOf(api.POST("/admin/sites/{id}/roll-call-links", { ...byId(siteId), body }))
      }
      outcome={({ url }) => <Secret kind="link" secret={url} />}
    >
      <LinkFields />
    </FormButton>
  )
}

function expiryCell({ expiresAt }: WardenLink): ReactElement {
  const daysLeft = (Date.parse(expiresAt) - Date.now()) / DAY_MS
  return (
    <Row>
      {formatDate(londonDate(expiresAt))}
      {daysLeft < LAPSING_LINKS.lapsingWithinDays && (
        <Pill is={daysLeft > 0 ? ["Soon", "warning"] : ["Lapsed", "danger"]} />
      )}
    </Row>
  )
}

function valuesOf({ label, canSignIn }: WardenLink): z.input<typeof linkSchema> {
  return { label: label ?? "", canSignIn }
}

function linkActions(link: WardenLink): ReactElement {
  const { id, siteId } = link
  const params = { path: { id: siteId, linkId: id } }
  return (
    <>
      <TaskButton
        done="Renewed. The same link carries on working."
        run={() => api.POST("/admin/sites/{id}/roll-call-links/{linkId}/renew", { params })}
      >
        Renew
      </TaskButton>
      <FormButton
        label="Edit"
        title="Edit the link"
        schema={linkSchema}
        values={valuesOf(link)}
        reread={async () => {
          const links = await readWholeList("/admin/sites/{id}/roll-call-links", {
            path: { id: siteId },
            query: { includeExpired: "true" },
          })
          return valuesOf(links.find((other) => other.id === id) ?? link)
        }}
        submitLabel="Save"
        done="Saved."
        onSubmit={async (_, body) => {
          if (Object.keys(body).length === 0) return
          await api.PATCH("/admin/sites/{id}/roll-call-links/{linkId}", { params, body })
        }}
      >
        <LinkFields />
      </FormButton>
      <ConfirmButton
        label="Revoke"
        title="Revoke this link?"
        done="Link revoked."
        run={() => api.DELETE("/admin/sites/{id}/roll-call-links/{linkId}", { params })}
      >
        Whoever holds it loses the roll call at once. Make sure that the site still has a warden
        with a link.
      </ConfirmButton>
    </>
  )
}

export function WardenLinkTable({ list }: { list: PagedList<WardenLink> }): ReactElement {
  const siteNames = useSiteNames()
  return (
    <PagedTable
      label="Warden links"
      list={list}
      empty={[
        "No warden has a link",
        "Make one for each fire warden, and have them open it before it is needed.",
      ]}
      columns={{
        Link: ({ label, siteId, issuedBy }) => (
          <b className="font-semibold">
            {label ?? "No label"}
            <Muted>{siteNames[siteId]}</Muted>
            {issuedBy && <Muted>Made by {issuedBy}</Muted>}
          </b>
        ),
        Can: ({ canSignIn }) => (canSignIn ? "Call the roll, and sign people in" : "Call the roll"),
        "Last opened": ({ lastOpenedAt }) =>
          lastOpenedAt ? formatInstant(lastOpenedAt) : <Pill is={["Never", "warning"]} />,
        Lapses: expiryCell,
      }}
      actions={linkActions}
    />
  )
}

export function WardenLinksPage(): ReactElement {
  const id = useRecordId()
  const list = useList("/admin/sites/{id}/roll-call-links", {
    path: { id },
    query: { includeExpired: "true" },
  })
  return (
    <SiteScreen>
      {() => (
        <Section
          title="Warden links"
          about="Each opens this site's fire roll call on a phone, with no sign-in."
          actions={<NewWardenLink siteId={id} />}
        >
          <WardenLinkTable list={list} />
        </Section>
      )}
    </SiteScreen>
  )
}
