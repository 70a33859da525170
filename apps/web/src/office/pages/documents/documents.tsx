import { DOCUMENT_TYPE_LABELS, documentTypeSchema, formatDate, londonDate } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { useList } from "../../api/queries"
import { useFilter, useSearchFilter } from "../../lib/address"
import { Filters, MenuFilter, SearchFilter } from "../../ui/filters"
import { Screen } from "../../ui/layout"
import { PagedTable } from "../../ui/table"
import { workerCell } from "../people/worker-name"
import { SiteFilter, useSiteFilter, useSiteNames } from "../sites/site-names"
import { documentCell } from "./cells"
import { UploadDocument } from "./upload"

export const UNSIGNED_RAMS = { state: "pending", siteRams: "true", workerActive: "true" } as const

function DocumentsScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen
      title="Documents"
      tabs={{ "All documents": "/documents", "Unsigned RAMS": "/documents/unsigned" }}
      actions={<UploadDocument />}
    >
      {children}
    </Screen>
  )
}

export function DocumentsPage(): ReactElement {
  const type = useFilter("type", documentTypeSchema)
  const siteNames = useSiteNames()
  const list = useList("/admin/documents", { query: { type } })
  return (
    <DocumentsScreen>
      <Filters>
        <MenuFilter
          name="type"
          label="Type"
          value={type}
          options={{ "": "All types", ...DOCUMENT_TYPE_LABELS }}
        />
      </Filters>
      <PagedTable
        label="Documents"
        list={list}
        empty={[
          "No documents here",
          "Upload a RAMS, method statement, toolbox talk or policy as a PDF.",
        ]}
        columns={{
          Document: documentCell,
          For: ({ siteId }) => (siteId ? siteNames[siteId] : "The whole company"),
          Added: ({ createdAt }) => formatDate(londonDate(createdAt)),
        }}
      />
    </DocumentsScreen>
  )
}

export function UnsignedPage(): ReactElement {
  const list = useList("/admin/assignments", {
    query: { ...UNSIGNED_RAMS, siteId: useSiteFilter(), search: useSearchFilter() },
  })
  return (
    <DocumentsScreen>
      <Filters>
        <SearchFilter />
        <SiteFilter />
      </Filters>
      <PagedTable
        label="Unsigned RAMS"
        list={list}
        empty={[
          "Nobody here has a RAMS to sign",
          "Workers are listed until they sign the current version of their site's RAMS.",
        ]}
        columns={{
          Name: workerCell,
          "Has not signed": ({ document }) => documentCell(document),
          "Signed before": ({ signedCopies }) =>
            signedCopies.map(({ documentVersion }) => `Version ${documentVersion}`).join(", ") ||
            "Never",
        }}
      />
    </DocumentsScreen>
  )
}
