import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { t } from "@/lib/words"
import { ConfirmDialog } from "./confirm-dialog"

interface DiscardGuardProps {
  active: boolean
  title?: string
  message?: string
}

/** While `active`, asks before its screen is left, by whichever button or gesture. */
export function DiscardGuard({
  active,
  title = t("Discard what you entered?"),
  message = t("It hasn't been sent."),
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(active, ({ data }) => setLeaving(data.action))
  if (!leaving) return null
  return (
    <ConfirmDialog
      title={title}
      message={message}
      favoursCancel
      cancelLabel={t("Keep editing")}
      onCancel={() => setLeaving(null)}
      answers={[
        { label: t("Discard"), weight: "danger", run: async () => navigation.dispatch(leaving) },
      ]}
    />
  )
}
