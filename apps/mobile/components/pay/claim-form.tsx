import { claimCategorySchema, claimRequestSchema, londonDate } from "@cwc/domain"
import { type ReactElement, useRef, useState } from "react"
import { Keyboard, type ScrollView } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { ChoiceChips } from "@/components/ui/choice-chips"
import { DateField } from "@/components/ui/date-field"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { Labelled, TextField } from "@/components/ui/text-field"
import { useAccount } from "@/hooks/use-account"
import { useDraft } from "@/hooks/use-drafts"
import { useNow } from "@/hooks/use-now"
import { useTask } from "@/hooks/use-task"
import { listOf } from "@/lib/words"
import { haptics } from "@/services/device/haptics"
import { type Draft, LONGEST_PASTE, readDraft } from "@/services/drafts/draft"
import { submitDraft } from "@/services/drafts/hand-over"
import { DeleteDraftButton } from "./delete-draft-button"
import { ReceiptsField } from "./receipts-field"
import { amountHint, CATEGORY_LABELS, SAVING_WORDS } from "./wording"

const CATEGORIES = claimCategorySchema.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}))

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
  const faultyFields = Object.keys(errors)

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
          Check the {listOf(faultyFields)}.
        </AppText>
      )}
      {failure && <Notice tone="danger" title={failure} />}
      <ActionButton
        label="Submit claim"
        busyLabel={submitting.busy && "Submitting…"}
        onPress={() => submitting.run(submit)}
      />
    </>
  )

  return (
    <Page
      title="New claim"
      subtitle={SAVING_WORDS[saving?.is ?? "untouched"]}
      onBack={onBack}
      footer={footer}
    >
      <PageScroll ref={scroller} contentContainerClassName="gap-5 px-4 pt-2 pb-4">
        {pickError && <Notice tone="warning" title={pickError} />}
        {draft.refusal && (
          <Notice tone="danger" title="This claim was not accepted" detail={draft.refusal} />
        )}
        <DateField
          label="Date"
          value={draft.date}
          max={today}
          error={errors.date?.[0]}
          onChangeText={(date) => change({ date })}
        />
        <Labelled label="Category" error={errors.category?.[0]}>
          <ChoiceChips
            label="Category"
            choices={CATEGORIES}
            chosen={draft.category}
            onChoose={(category) => change({ category })}
          />
        </Labelled>
        <TextField
          label="Amount (£)"
          keyboardType="decimal-pad"
          maxLength={LONGEST_PASTE}
          value={draft.amount}
          hint={amountHint(draft.amount)}
          error={errors.amount?.[0]}
          onChangeText={(amount) => change({ amount })}
        />
        <TextField
          label="Description"
          placeholder="What was it for?"
          multiline
          maxLength={LONGEST_PASTE}
          value={draft.description}
          hint={`Up to ${claimRequestSchema.shape.description.maxLength} characters`}
          error={errors.description?.[0]}
          onChangeText={(description) => change({ description })}
        />
        <ReceiptsField draft={draft} error={errors.receipts?.[0]} />
        {saving && <DeleteDraftButton id={id} onDeleted={onBack} />}
      </PageScroll>
    </Page>
  )
}
