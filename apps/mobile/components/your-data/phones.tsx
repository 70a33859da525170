import { londonDate, type Phone, type PhoneKind } from "@cwc/domain"
import { type ReactElement, useState } from "react"
import { NotLoadedRow } from "@/components/records/load-states"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Row, RowGroup } from "@/components/ui/row"
import { StatusTag } from "@/components/ui/status-tag"
import { usePhones } from "@/hooks/use-own-data"
import { formatDate, formatInstant, t } from "@/lib/words"

const names = (): Record<PhoneKind, string> => ({
  android_app: t("Android phone"),
  iphone_app: "iPhone",
  android_browser: t("Browser on Android"),
  iphone_browser: t("Browser on iPhone"),
  other_browser: t("Browser on a computer or tablet"),
  unknown: t("Phone"),
})

function datesOf({ signedInAt, lastUsedAt, current }: Phone): string {
  return [
    signedInAt && t("Signed in {{date}}", { date: formatInstant(signedInAt) }),
    !current && t("Last used {{date}}", { date: formatDate(londonDate(lastUsedAt)) }),
  ]
    .filter(Boolean)
    .join("\n")
}

export function SignedInPhones(): ReactElement {
  const { query, signOut } = usePhones()
  const [lost, setLost] = useState<Phone | null>(null)
  const close = (): void => setLost(null)
  return (
    <>
      <RowGroup caption={t("Signed-in phones")}>
        {query.data?.items.map((phone) => (
          <Row
            key={phone.id}
            glyph="smartphone"
            title={names()[phone.kind]}
            detail={datesOf(phone)}
            trailing={
              phone.current ? (
                <StatusTag tone="neutral" label={t("This phone")} />
              ) : (
                <ActionButton
                  label={t("Sign it out")}
                  weight="secondary"
                  onPress={() => setLost(phone)}
                />
              )
            }
          />
        )) ?? <NotLoadedRow query={query} />}
      </RowGroup>
      {lost && (
        <ConfirmDialog
          title={t("Sign that phone out?")}
          message={t(
            "It can no longer check in or sign as you. Anything that it hasn't sent stays on it until you sign in there again.",
          )}
          answers={[
            {
              label: t("Sign it out"),
              weight: "danger",
              busyLabel: t("Signing out…"),
              run: () => signOut(lost.id).then(close),
            },
          ]}
          onCancel={close}
        >
          <AppText look="strong">{names()[lost.kind]}</AppText>
          <AppText look="secondary">{datesOf(lost)}</AppText>
        </ConfirmDialog>
      )}
    </>
  )
}
