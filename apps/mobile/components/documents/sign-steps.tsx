import type { Assignment } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { SignatureBox } from "@/components/signature/signature-box"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet } from "@/components/ui/sheet"
import { useAccount } from "@/hooks/use-account"
import { haptics } from "@/services/device/haptics"
import { signDocument } from "@/services/documents/signing"

interface SignStepsProps {
  assignment: Assignment
  onClose: () => void
}

/** The signature, then the question. */
export function SignSteps({ assignment, onClose }: SignStepsProps): ReactElement {
  const { queue } = useAccount()
  const [png, setPng] = useState<Uint8Array | null>(null)
  const [isDrawing, setIsDrawing] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)
  const { title, version } = assignment.document

  async function sign(signature: Uint8Array): Promise<void> {
    await signDocument(queue, assignment, signature)
    haptics.success()
    onClose()
  }

  if (png && isConfirming) {
    return (
      <ConfirmDialog
        title="Sign this document?"
        message={`You confirm that you have read and understood version ${version} of “${title}”. A signature can't be taken back.`}
        answers={[{ label: "Confirm and sign", busyLabel: "Signing…", run: () => sign(png) }]}
        onCancel={onClose}
      />
    )
  }
  return (
    <Sheet
      title="Sign this document"
      scrollEnabled={!isDrawing}
      onClose={onClose}
      footer={
        <ActionButton label="Continue" disabled={!png} onPress={() => setIsConfirming(true)} />
      }
    >
      <SignatureBox onChange={setPng} onDrawingChange={setIsDrawing} />
    </Sheet>
  )
}
