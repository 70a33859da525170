import QRCode from "qrcode"
import { type ReactElement, useState } from "react"
import { PushButton } from "./buttons"
import { Row } from "./layout"
import { Notice } from "./status"

function Code({ link }: { link: string }): ReactElement {
  return (
    <canvas
      role="img"
      aria-label="The link as a QR code"
      className="mx-auto rounded-card"
      ref={(canvas) => {
        if (canvas) void QRCode.toCanvas(canvas, link, { width: 220 })
      }}
    />
  )
}

/** A key or link that the server gives only once. A repeated request gets it back empty. */
export function Secret({ kind, secret }: { kind: "key" | "link"; secret: string }): ReactElement {
  const [note, setNote] = useState("")
  if (!secret) {
    return (
      <Notice tone="warning">
        The {kind} was made, but the answer was lost and it can't be shown again. Revoke it, and
        make another.
      </Notice>
    )
  }
  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(secret).then(
      () => setNote("Copied."),
      () => setNote("Select it above, and copy it from there."),
    )
  return (
    <>
      <p>This {kind} is shown only now. Anyone who has it can use it, so keep it private.</p>
      {kind === "link" && <Code link={secret} />}
      <code className="rounded-card bg-muted p-3 text-sm break-all select-all">{secret}</code>
      <Row>
        <PushButton autoFocus onClick={copy}>
          Copy the {kind}
        </PushButton>
        <span role="status" className="text-sm">
          {note}
        </span>
      </Row>
    </>
  )
}
