import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { ConfirmDialog } from "./confirm-dialog"

/** While `active`, asks before its screen is left, by whichever button or gesture. */
export function DiscardGuard({ active }: { active: boolean }): ReactElement | null {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(active, ({ data }) => setLeaving(data.action))
  if (!leaving) return null
  return (
    <ConfirmDialog
      title="Discard what you entered?"
      message="It hasn't been sent."
      cancelLabel="Keep editing"
      onCancel={() => setLeaving(null)}
      answers={[
        { label: "Discard", weight: "danger", run: async () => navigation.dispatch(leaving) },
      ]}
    />
  )
}
