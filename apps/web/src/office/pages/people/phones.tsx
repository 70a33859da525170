import { formatInstant, type PhoneKind } from "@cwc/domain"
import type { ReactElement } from "react"
import { api } from "../../api/client"
import { useList } from "../../api/queries"
import { ConfirmButton } from "../../ui/dialogs"
import { Section } from "../../ui/layout"
import { PagedTable } from "../../ui/table"

const KINDS: Record<PhoneKind, string> = {
  android_app: "Android app",
  iphone_app: "iPhone app",
  android_browser: "Browser on Android",
  iphone_browser: "Browser on iPhone",
  other_browser: "Another browser",
  unknown: "Unknown phone",
}

export function WorkerPhones({ id }: { id: string }): ReactElement {
  const list = useList("/admin/workers/{id}/phones", { path: { id } })
  return (
    <Section title="Phones" about="If one is lost, sign it out.">
      <PagedTable
        label="Phones"
        list={list}
        empty={[
          "No phone is signed in",
          "They sign in from their invitation, or with their e-mail address.",
        ]}
        columns={{
          Phone: ({ kind }) => KINDS[kind],
          "Signed in": ({ signedInAt }) => signedInAt && formatInstant(signedInAt),
          "Last used": ({ lastUsedAt }) => formatInstant(lastUsedAt),
        }}
        actions={(phone) => (
          <ConfirmButton
            label="Sign it out"
            title="Sign this phone out?"
            done="Phone signed out."
            run={() =>
              api.POST("/admin/workers/{id}/phones/{phoneId}/sign-out", {
                params: { path: { id, phoneId: phone.id } },
              })
            }
          >
            It can send and read nothing more until someone signs in on it with a mailed code.
          </ConfirmButton>
        )}
      />
    </Section>
  )
}
