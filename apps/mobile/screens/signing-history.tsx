import type { ReactElement } from "react"
import { nothingSigned, SigningRow } from "@/components/profile/signings"
import { RecordList } from "@/components/records/record-list"
import { Page } from "@/components/ui/page"
import { useSigningHistory } from "@/hooks/use-signing-history"
import { t } from "@/lib/words"
import type { ScreenProps } from "@/navigation/routes"

export function SigningHistoryScreen({ navigation }: ScreenProps<"SigningHistory">): ReactElement {
  const { signings, query, older } = useSigningHistory()
  return (
    <Page title={t("Signing history")} onBack={navigation.goBack}>
      <RecordList
        query={query}
        sections={[{ data: signings }]}
        older={older}
        empty={nothingSigned()}
        renderRow={(signing) => (
          <SigningRow signing={signing} onOpen={(file) => navigation.navigate("File", file)} />
        )}
      />
    </Page>
  )
}
