import {
  type ClaimCategory,
  claimCategorySchema,
  claimRequestSchema,
  londonDate,
} from "@cwc/domain"
import { type ReactElement, useRef, useState } from "react"
import { Keyboard, type ScrollView } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { type Choice, ChoiceChips } from "@/components/ui/choice-chips"
import { DateField } from "@/components/ui/date-field"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Labelled, TextField } from "@/components/ui/text-field"
import { useAccount } from "@/hooks/use-account"
import { useDraft } from "@/hooks/use-drafts"
import { useNow } from "@/hooks/use-now"
import { useTask } from "@/hooks/use-task"
import { listOf, retell, t } from "@/lib/words"
import { haptics } from "@/services/device/haptics"
import { type Draft, type DraftErrors, LONGEST_PASTE, readDraft } from "@/services/drafts/draft"
import { submitDraft } from "@/services/drafts/hand-over"
import { DeleteDraftButton } from "./delete-draft-button"
import { ReceiptsField } from "./receipts-field"
import { amountHint, categoryLabels, savingWords } from "./wording"

const categories = (): Choice<ClaimCategory>[] =>
  claimCategorySchema.options.map((value) => ({
    value,
    label: categoryLabels()[value],
  }))

/** As they complete "Check the …". */
const fieldNames = (): Record<keyof DraftErrors, string> => ({
  date: t("date"),
  category: t("category"),
  amount: t("amount"),
  description: t("description"),
  receipts: t("receipts"),
})

interface ClaimFormProps {
  id: string
  /** Why the photo chosen before a kill could not be brought back. */
  pickError?: string | null
  onBack: () => void
}

export function ClaimForm({ id, pickError, onBack }: ClaimFormProps): ReactElement {
  const account = useAccount()
  const { draft, saving } = useDraft(id)
  const today = londonDate(useNow())
  const [wasTried, setWasTried] = useState(false)
  const scroller = useRef<ScrollView>(null)
  const submitting = useTask()
  const errors = wasTried ? readDraft(draft).errors : {}
  const faultyFields = Object.entries(fieldNames()).flatMap(([field, name]) =>
    field in errors ? name : [],
  )

  function change(changes: Partial<Draft>): void {
    // A failed write comes back as `saving`.
    if (!submitting.busy) account.drafts.change(id, changes).catch(() => {})
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss()
    setWasTried(true)
    const { claim, errors: found } = readDraft(draft)
    if (claim) return submitDraft(account, draft, claim).then(haptics.success)
    haptics.failure()
    if (found.date || found.category || found.amount) scroller.current?.scrollTo({ y: 0 })
    else scroller.current?.scrollToEnd()
  }

  const failure = submitting.error ?? (saving?.is === "failed" ? saving.message : null)
  const footer = (
    <>
      {faultyFields.length > 0 && (
        <AppText look="secondary" tone="danger" className="text-center">
          {t("Check the {{fields}}.", { fields: listOf(faultyFields) })}
        </AppText>
      )}
      {failure && <Notice tone="danger" title={failure} />}
      <ActionButton
        label={t("Submit claim")}
        busyLabel={submitting.busy && t("Submitting…")}
        onPress={() => submitting.run(submit)}
      />
    </>
  )

  return (
    <Page
      title={t("New claim")}
      subtitle={savingWords()[saving?.is ?? "untouched"]}
      onBack={onBack}
      footer={footer}
    >
      <PageScroll ref={scroller} contentContainerClassName="gap-5 px-4 pt-2 pb-4">
        {pickError && <Notice tone="warning" title={pickError} />}
        {draft.refusal && (
          <Notice
            tone="danger"
            title={t("This claim was not accepted")}
            detail={retell(draft.refusal)}
          />
        )}
        <DateField
          label={t("Date")}
          calendarLabel={t("Choose date from a calendar")}
          value={draft.date}
          max={today}
          error={errors.date?.[0]}
          onChangeText={(date) => change({ date })}
        />
        <Labelled label={t("Category")} error={errors.category?.[0]}>
          <ChoiceChips
            label={t("Category")}
            choices={categories()}
            chosen={draft.category}
            onChoose={(category) => change({ category })}
          />
        </Labelled>
        <TextField
          label={t("Amount (£)")}
          keyboardType="decimal-pad"
          maxLength={LONGEST_PASTE}
          value={draft.amount}
          hint={amountHint(draft.amount)}
          error={errors.amount?.[0]}
          onChangeText={(amount) => change({ amount })}
        />
        <TextField
          label={t("Description")}
          placeholder={t("What was it for?")}
          multiline
          maxLength={LONGEST_PASTE}
          value={draft.description}
          hint={t("Up to {{max}} characters", {
            max: String(claimRequestSchema.shape.description.maxLength),
          })}
          error={errors.description?.[0]}
          onChangeText={(description) => change({ description })}
        />
        <ReceiptsField draft={draft} error={errors.receipts?.[0]} />
        {saving && <DeleteDraftButton id={id} onDeleted={onBack} />}
      </PageScroll>
    </Page>
  )
}
