import { DOCUMENT_TYPE_LABELS, formatInstant } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import { Link } from "react-router"
import type { Schemas } from "../../api/client"
import { PdfButton } from "../../ui/attachments"
import { Muted, Row } from "../../ui/layout"
import type { Standing } from "../../ui/status"

type SignOff = Pick<Schemas["NamedAssignment"], "state" | "withdrawn" | "signedCopies" | "fullName">

export function documentCell({ id, title, type, version }: Schemas["Document"]): ReactElement {
  return (
    <>
      <Link to={`/documents/${id}`}>{title}</Link>
      <Muted>
        {DOCUMENT_TYPE_LABELS[type]}, version {version}
      </Muted>
    </>
  )
}

export function signOffStanding({ state, withdrawn }: SignOff): Standing {
  if (withdrawn) return ["No longer assigned", "plain"]
  return state === "signed" ? ["Signed", "success"] : ["Not signed", "warning"]
}

export function signedCopiesCell({ signedCopies, fullName }: SignOff, title: string): ReactNode {
  return (
    signedCopies.length > 0 &&
    signedCopies.map(({ documentVersion, signedAt, stampedCopyUrl }) => (
      <Row key={documentVersion}>
        Version {documentVersion}: {formatInstant(signedAt)}
        {stampedCopyUrl ? (
          <PdfButton url={stampedCopyUrl} name={`${title} v${documentVersion}, ${fullName}`}>
            Signed copy
          </PdfButton>
        ) : (
          <Muted>Stamping…</Muted>
        )}
      </Row>
    ))
  )
}
