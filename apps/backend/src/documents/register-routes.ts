import { DOCUMENT_TYPE_LABELS, formatInstant, idSchema } from "@cwc/domain"
import * as z from "zod"
import type { Download } from "../http/download"
import { html, type Markup, page, stylesheet } from "../http/html"
import { defineRoute, idParams } from "../http/route"
import { readRegister, type Register, registerSchema } from "./register"

const style = stylesheet("documents/register.css")

function personRow({ fullName, trade, signedCopies }: Register["people"][number]): Markup {
  const signings = signedCopies.map(
    (copy) => html`<div>Version ${copy.documentVersion}: ${formatInstant(copy.signedAt)}</div>`,
  )
  return html`<tr>
    <th scope="row">${fullName}</th>
    <td>${trade}</td>
    <td>${signings.length > 0 ? signings : "Never"}</td>
  </tr>`
}

function section(heading: string, people: Register["people"]): Markup {
  const table = html`<table>
    <thead>
      <tr>
        <th scope="col">Name</th>
        <th scope="col">Trade</th>
        <th scope="col">Signed (UK time)</th>
      </tr>
    </thead>
    <tbody>
      ${people.map(personRow)}
    </tbody>
  </table>`
  return html`<h2>${heading} (${people.length})</h2>
    ${people.length > 0 ? table : html`<p class="muted">Nobody.</p>`}`
}

function registerPage({ document, siteName, madeAt, people }: Register): Download {
  const asked = people.filter((person) => !person.withdrawn)
  const withdrawn = people.filter((person) => person.withdrawn)
  const pending = asked.filter((person) => person.state === "pending")
  const signed = asked.filter((person) => person.state === "signed")
  const facts = [DOCUMENT_TYPE_LABELS[document.type], siteName, `as at ${formatInstant(madeAt)}`]
  return page(
    `Sign-off register for ${document.title}`,
    html`<main>
      <h1>Sign-off register: ${document.title}</h1>
      <p class="muted">${facts.filter(Boolean).join(" · ")}</p>
      ${section(`Not signed version ${document.version}`, pending)}
      ${section(`Signed version ${document.version}`, signed)}
      ${withdrawn.length > 0 ? section("Signed, and no longer assigned", withdrawn) : ""}
    </main>`,
    style,
  )
}

const getRegister = defineRoute({
  method: "GET",
  url: "/admin/documents/:id/register",
  callers: ["owner", "site_manager"],
  operationId: "getSignOffRegister",
  summary: "Who signed which version and who hasn't, as JSON or as a page to print",
  params: idParams,
  query: z.object({
    siteId: idSchema.optional(),
    format: z.enum(["json", "html"]).default("json"),
  }),
  response: registerSchema,
  async handle({ caller, params, query, transact }) {
    const register = await transact((db) => readRegister(db, caller, params.id, query.siteId))
    return query.format === "html" ? registerPage(register) : register
  },
})

export const registerRoutes = [getRegister]
