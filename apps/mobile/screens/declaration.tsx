import { WORDING } from "@cwc/domain"
import { type ReactElement, useRef, useState } from "react"
import type { ScrollView } from "react-native"
import {
  type Answers,
  DeclarationItems,
  UNANSWERED,
  unconfirmedItems,
} from "@/components/declaration/declaration-items"
import { SignatureBox } from "@/components/signature/signature-box"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { listOf } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { startCheckInFix } from "@/services/attendance/fix"
import { newId } from "@/services/device/crypto"
import { haptics } from "@/services/device/haptics"

export function DeclarationScreen({ navigation, route }: ScreenProps<"Declaration">): ReactElement {
  const { site, qrToken } = route.params
  const { attendance } = useAccount()
  const [clientId] = useState(newId)
  const [takeFix] = useState(startCheckInFix)
  // Held here alone: "not fit for work" is health data, and is never saved or sent.
  const [answers, setAnswers] = useState(UNANSWERED)
  const [signaturePng, setSignaturePng] = useState<Uint8Array | null>(null)
  const [isDrawing, setIsDrawing] = useState(false)
  const scroller = useRef<ScrollView>(null)
  const { isRunning, ...submitting } = useTask()
  const missing = [...unconfirmedItems(answers), ...(signaturePng ? [] : ["signature"])]

  function answer(item: keyof Answers, value: boolean): void {
    if (isRunning()) return
    const next = { ...answers, [item]: value }
    setAnswers(next)
    if (unconfirmedItems(next).length === 0) scroller.current?.scrollToEnd()
  }

  async function submit(): Promise<void> {
    if (!signaturePng) return
    await attendance.checkIn({ clientId, site, qrToken, signaturePng, fix: await takeFix() })
    haptics.success()
    navigation.popToTop()
  }

  const footer = (
    <>
      {submitting.error && <Notice tone="danger" title={submitting.error} />}
      {answers.fitForWork === false ? (
        <Notice tone="danger" title={WORDING.unfitForWork} />
      ) : (
        <AppText role="status" look="secondary" tone="muted" className="text-center">
          {missing.length > 0 ? `Still needed: ${listOf(missing)}` : "Ready to check in"}
        </AppText>
      )}
      <ActionButton
        label="Submit"
        disabled={missing.length > 0}
        busyLabel={submitting.busy && "Checking in…"}
        onPress={() => submitting.run(submit)}
      />
    </>
  )

  return (
    <Page
      title="Safety declaration"
      subtitle={site.name}
      onBack={navigation.goBack}
      footer={footer}
    >
      <PageScroll
        ref={scroller}
        scrollEnabled={!isDrawing}
        contentContainerClassName="gap-1 px-4 pt-2"
      >
        <DeclarationItems
          site={site}
          answers={answers}
          onAnswer={answer}
          onOpenRams={({ title, fileUrl }) =>
            navigation.navigate("File", { title, file: { url: fileUrl, type: "application/pdf" } })
          }
        />
        <SignatureBox onChange={setSignaturePng} onDrawingChange={setIsDrawing} />
      </PageScroll>
      {/* On Android, a stroke begun at the screen's edge is the back gesture. */}
      <DiscardGuard
        title="Discard this declaration?"
        message="It won't check you in until you press Submit."
        active={unconfirmedItems(answers).length === 0 && !submitting.busy}
      />
    </Page>
  )
}
