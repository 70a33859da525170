import { WORDING } from "@cwc/domain"
import { type ReactElement, useEffect, useRef, useState } from "react"
import type { ScrollView } from "react-native"
import { DeclarationItems, unconfirmedItems } from "@/components/declaration/declaration-items"
import { EarlierVisit } from "@/components/declaration/earlier-visit"
import { SiteChanges } from "@/components/declaration/site-changes"
import { SignatureBox } from "@/components/signature/signature-box"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useCheckInFix } from "@/hooks/use-check-in-fix"
import { useCurrentSite } from "@/hooks/use-current-site"
import { useTask } from "@/hooks/use-task"
import { appLanguage, listOf, t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { type Answers, blankForm, withSite } from "@/services/attendance/declaration-form"
import { oldPosterHint } from "@/services/attendance/gate-code"
import { newId } from "@/services/device/crypto"
import { haptics } from "@/services/device/haptics"

export function DeclarationScreen({ navigation, route }: ScreenProps<"Declaration">): ReactElement {
  const { site: scanned, qrToken } = route.params
  const { attendance } = useAccount()
  const language = appLanguage()
  const [clientId] = useState(newId)
  const takeFix = useCheckInFix()
  // Held here alone: "not fit for work" is health data, and is never saved or sent.
  const [form, setForm] = useState(blankForm(scanned))
  const { site, answers, signaturePng, earlier } = form
  const [isDrawing, setIsDrawing] = useState(false)
  const scroller = useRef<ScrollView>(null)
  const { isRunning, ...submitting } = useTask()
  const missing = [...unconfirmedItems(answers), ...(signaturePng ? [] : [t("signature")])]

  const current = useCurrentSite(scanned)
  if (current && current !== site && !submitting.busy) setForm(withSite(form, current))
  useEffect(() => {
    if (earlier.length > 0) scroller.current?.scrollTo({ y: 0 })
  }, [earlier])

  function answer(item: keyof Answers, value: boolean): void {
    if (isRunning()) return
    const next = { ...answers, [item]: value }
    setForm({ ...form, answers: next })
    if (unconfirmedItems(next).length === 0) scroller.current?.scrollToEnd()
  }

  async function submit(): Promise<void> {
    if (!signaturePng) return
    await attendance.checkIn({ clientId, site, qrToken, language, answers, signaturePng, takeFix })
    haptics.success()
    navigation.popToTop()
  }

  const footer = (
    <>
      {submitting.error && <Notice tone="danger" title={submitting.error} />}
      {!current ? (
        <Notice tone="danger" title={t(WORDING.wrongSite)} detail={oldPosterHint()} />
      ) : answers.fitForWork === false ? (
        <Notice tone="danger" title={t(WORDING.unfitForWork)} />
      ) : (
        <AppText role="status" look="secondary" tone="muted" className="text-center">
          {missing.length > 0
            ? t("Still needed: {{items}}", { items: listOf(missing) })
            : t("Ready to check in")}
        </AppText>
      )}
      <ActionButton
        label={t("Submit")}
        disabled={missing.length > 0 || !current}
        busyLabel={submitting.busy && t("Checking in…")}
        onPress={() => submitting.run(submit)}
      />
    </>
  )

  return (
    <Page
      title={t("Safety declaration")}
      subtitle={site.name}
      onBack={navigation.goBack}
      footer={footer}
    >
      <PageScroll
        ref={scroller}
        scrollEnabled={!isDrawing}
        contentContainerClassName="gap-2 px-4 pt-2"
      >
        {earlier[0] && <SiteChanges before={earlier[0]} now={site} language={language} />}
        <EarlierVisit />
        <DeclarationItems
          site={site}
          language={language}
          answers={answers}
          onAnswer={answer}
          onOpenRams={({ title, fileUrl }) =>
            navigation.navigate("File", { title, file: { url: fileUrl, type: "application/pdf" } })
          }
        />
        <SignatureBox
          key={earlier.length}
          onChange={(png) => setForm((latest) => ({ ...latest, signaturePng: png }))}
          onDrawingChange={setIsDrawing}
        />
      </PageScroll>
      {/* On Android, a stroke begun at the screen's edge is the back gesture. */}
      <DiscardGuard
        title={t("Discard this declaration?")}
        message={t("It won't check you in until you press Submit.")}
        active={unconfirmedItems(answers).length === 0 && !submitting.busy && Boolean(current)}
      />
    </Page>
  )
}
