import { formatInstant, PPE_NAMES } from "@cwc/domain"
import type { ReactElement, ReactNode } from "react"
import type { Schemas } from "../../api/client"
import { printPage } from "../../api/files"
import { useRecord } from "../../api/queries"
import { PdfButton, Picture } from "../../ui/attachments"
import { TaskButton } from "../../ui/buttons"
import { Facts, Muted, Prose, Row, Section } from "../../ui/layout"
import { Loaded } from "../../ui/loaded"

function factsOf(signed: Schemas["DeclarationRecord"]): Record<string, ReactNode> {
  const { agreementShown, language, rams } = signed
  return {
    Signature:
      signed.signatureUrl && signed.signedAt ? (
        <div className="max-w-xs">
          <Picture url={signed.signatureUrl} alt={`${signed.fullName}'s signature`} />
          <Muted>
            {signed.fullName}, {formatInstant(signed.signedAt)}
          </Muted>
        </div>
      ) : (
        "Not received from the phone yet."
      ),
    Declared: <Prose lang={language}>{Object.values(signed.statementsShown).join("\n")}</Prose>,
    "Declared, in English": language !== "en" && (
      <Prose>{Object.values(signed.statements).join("\n")}</Prose>
    ),
    "PPE listed": signed.requiredPpe.map((item) => PPE_NAMES[item]).join(", "),
    RAMS:
      rams.length > 0 &&
      rams.map(({ documentId, title, version, fileUrl }) => (
        <Row key={documentId}>
          {title}, version {version}
          <PdfButton url={fileUrl} name={`${title} v${version}`}>
            Save PDF
          </PdfButton>
        </Row>
      )),
    [`Agreement, version ${signed.agreementVersion}`]: (
      <Prose lang={agreementShown.language}>{agreementShown.text}</Prose>
    ),
    "Agreement, in English": agreementShown.language !== "en" && (
      <Prose>{signed.masterAgreementText}</Prose>
    ),
  }
}

export function SignedDeclaration({ visitId }: { visitId: string }): ReactElement {
  const params = { path: { id: visitId } }
  const declaration = useRecord("/admin/attendance/{id}/declaration", params)
  return (
    <Section
      title="Signed declaration"
      about="As it was shown at the gate."
      actions={
        <TaskButton run={() => printPage("/admin/attendance/{id}/declaration/print", params)}>
          Print the declaration
        </TaskButton>
      }
    >
      <Loaded query={declaration}>{(signed) => <Facts facts={factsOf(signed)} />}</Loaded>
    </Section>
  )
}
