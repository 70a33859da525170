import { isSameCardType } from "@cwc/domain"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { Keyboard, type ScrollView } from "react-native"
import { CardFields } from "@/components/profile/card-fields"
import { ReplaceCardDialog } from "@/components/profile/replace-card-dialog"
import { ActionButton } from "@/components/ui/action-button"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { LoadingRows } from "@/components/ui/loading-rows"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { useAccount } from "@/hooks/use-account"
import { useCardForm } from "@/hooks/use-card-form"
import { useCertifications } from "@/hooks/use-certifications"
import { useActions } from "@/hooks/use-queue"
import { useTask } from "@/hooks/use-task"
import { retell, t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { haptics } from "@/services/device/haptics"
import { BLANK_CARD_FORM } from "@/services/profile/card-form"
import type { HeldCard } from "@/services/profile/cards"
import { addCard, type NewCard, readCardForm, refusedCard } from "@/services/profile/new-card"

export function AddCertificationScreen({
  navigation,
  route,
}: ScreenProps<"AddCertification">): ReactElement {
  const account = useAccount()
  const state = useCardForm(route.params)
  const form = state.form ?? BLANK_CARD_FORM
  const { card, errors } = readCardForm(form)
  const refusal = refusedCard(useActions(), form.corrects)?.lastError
  const { cards } = useCertifications()
  const [askingAbout, setAskingAbout] = useState<HeldCard[] | null>(null)
  const [wasTried, setWasTried] = useState(false)
  const [isSaved, setIsSaved] = useState(false)
  const scroller = useRef<ScrollView>(null)
  const saving = useTask()

  async function store({ payload, ...rest }: NewCard, alsoReplaces: string[]): Promise<void> {
    const replaces = [...(payload.replaces ?? []), ...alsoReplaces]
    await addCard(account, { ...rest, payload: { ...payload, replaces } })
    haptics.success()
    setAskingAbout(null)
    setIsSaved(true)
  }

  async function save(): Promise<void> {
    Keyboard.dismiss()
    setWasTried(true)
    if (!card) {
      if (errors.type || errors.number) scroller.current?.scrollTo({ y: 0 })
      else scroller.current?.scrollToEnd()
      return haptics.failure()
    }
    const sameType = cards.filter(
      (held) =>
        isSameCardType(held.type, card.payload.type) && !form.replaces?.includes(held.clientId),
    )
    if (sameType.length > 0) setAskingAbout(sameType)
    else await store(card, [])
  }

  // After the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.popTo("Tabs", { screen: "Profile" })
  }, [isSaved, navigation])

  const footer = (
    <>
      {saving.error && <Notice tone="danger" title={saving.error} />}
      <ActionButton
        label={t("Save certification")}
        disabled={isSaved || !state.form}
        busyLabel={saving.busy && t("Saving…")}
        onPress={() => saving.run(save)}
      />
    </>
  )
  return (
    <Page
      title={route.params?.card ? t("Correct certification") : t("Add certification")}
      onBack={navigation.goBack}
      footer={footer}
    >
      <PageScroll ref={scroller} contentContainerClassName="gap-5 px-4 pt-2 pb-4">
        {refusal && (
          <Notice tone="danger" title={t("This card was not accepted")} detail={retell(refusal)} />
        )}
        {state.form ? (
          <CardFields {...state} form={form} errors={wasTried ? errors : {}} />
        ) : (
          <LoadingRows />
        )}
      </PageScroll>
      {card && askingAbout && (
        <ReplaceCardDialog
          sameType={askingAbout}
          onAnswer={(replaces) => store(card, replaces)}
          onCancel={() => setAskingAbout(null)}
        />
      )}
      <DiscardGuard
        active={!isSaved && Boolean(form.type || form.number || form.expiry || form.photo)}
      />
    </Page>
  )
}
