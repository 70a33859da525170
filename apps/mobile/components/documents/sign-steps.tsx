import type { Assignment } from "@cwc/domain"
import { strFromU8 } from "fflate"
import { type ReactElement, useState } from "react"
import { Image } from "react-native"
import { SignatureBox } from "@/components/signature/signature-box"
import { ActionButton } from "@/components/ui/action-button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet } from "@/components/ui/sheet"
import { useAccount } from "@/hooks/use-account"
import { t } from "@/lib/words"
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
  const [step, setStep] = useState<"drawing" | "confirming" | "drawn">("drawing")
  const { title, version } = assignment.document

  async function sign(signature: Uint8Array): Promise<void> {
    await signDocument(queue, assignment, signature)
    haptics.success()
    onClose()
  }

  function signAgain(): void {
    setPng(null)
    setStep("drawing")
  }

  if (png && step === "confirming") {
    return (
      <ConfirmDialog
        title={t("Sign this document?")}
        message={t(
          "You confirm that you have read and understood version {{version}} of “{{title}}”. A signature can't be taken back.",
          { version, title },
        )}
        answers={[{ label: t("Confirm and sign"), busyLabel: t("Signing…"), run: () => sign(png) }]}
        onCancel={() => setStep("drawn")}
      />
    )
  }
  return (
    <Sheet
      title={t("Sign this document")}
      scrollEnabled={!isDrawing}
      onClose={onClose}
      footer={
        <ActionButton label={t("Continue")} disabled={!png} onPress={() => setStep("confirming")} />
      }
    >
      {png && step === "drawn" ? (
        <>
          <Image
            source={{ uri: `data:image/png;base64,${btoa(strFromU8(png, true))}` }}
            alt={t("Your signature")}
            accessibilityLabel={t("Your signature")}
            resizeMode="contain"
            className="h-44 w-full rounded-card border border-outline bg-paper"
          />
          <ActionButton
            label={t("Sign again")}
            glyph="rotate-ccw"
            weight="quiet"
            onPress={signAgain}
          />
        </>
      ) : (
        <SignatureBox onChange={setPng} onDrawingChange={setIsDrawing} />
      )}
    </Sheet>
  )
}
