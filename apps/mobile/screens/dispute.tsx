import { DISPUTE_REASON_LENGTH, disputeReasonSchema } from "@cwc/domain"
import { type ReactElement, useEffect, useState } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { Notice } from "@/components/ui/notice"
import { Page, PageScroll } from "@/components/ui/page"
import { TextField } from "@/components/ui/text-field"
import { useAccount } from "@/hooks/use-account"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"
import { haptics } from "@/services/device/haptics"
import { LONGEST_PASTE } from "@/services/drafts/draft"
import { keepReason } from "@/services/pay/dispute-reason"
import { answerHours } from "@/services/pay/hours"

const { min, max } = DISPUTE_REASON_LENGTH

export function DisputeScreen({ navigation, route }: ScreenProps<"Dispute">): ReactElement {
  const { seen, earlierReason } = route.params
  const { queue, workerId } = useAccount()
  const [typed, setTyped] = useState(earlierReason)
  const [isKept, setIsKept] = useState(true)
  const [wasTried, setWasTried] = useState(false)
  const [isSent, setIsSent] = useState(false)
  const sending = useTask()
  const reading = disputeReasonSchema.safeParse(typed)

  function change(text: string): void {
    setTyped(text)
    keepReason(workerId, seen.periodId, text).then(
      () => setIsKept(true),
      () => setIsKept(false),
    )
  }

  async function send(): Promise<void> {
    setWasTried(true)
    if (!reading.success) return haptics.failure()
    await answerHours(queue, seen, reading.data)
    haptics.success()
    setIsSent(true)
  }

  useEffect(() => {
    if (isSent) navigation.goBack()
  }, [isSent, navigation])

  const footer = (
    <>
      {sending.error && <Notice tone="danger" title={sending.error} />}
      <ActionButton label={t("Send dispute")} disabled={isSent} onPress={() => sending.run(send)} />
    </>
  )
  return (
    <Page
      title={t("Dispute hours")}
      subtitle={seen.dates}
      onBack={navigation.goBack}
      footer={footer}
    >
      <PageScroll>
        <TextField
          label={t("Reason")}
          placeholder={t("Which day is wrong, and what should it be?")}
          multiline
          value={typed}
          maxLength={LONGEST_PASTE}
          onChangeText={change}
          hint={t("{{min}} to {{max}} characters. {{length}} so far.", {
            min,
            max,
            length: typed.trim().length,
          })}
          error={wasTried ? reading.error?.issues[0]?.message : null}
        />
      </PageScroll>
      <DiscardGuard active={!isSent && !isKept} />
    </Page>
  )
}
