import type { ReactElement } from "react"
import { ClaimDetail } from "@/components/pay/claim-detail"
import { ClaimForm } from "@/components/pay/claim-form"
import { useClaims } from "@/hooks/use-claims"
import type { ScreenProps } from "@/navigation/routes"
import { DETAIL_REFRESH_MS } from "@/services/pay/refresh"

/** One claim through its life: a form while it is a draft, and its detail once submitted. */
export function ClaimScreen({ navigation, route }: ScreenProps<"Claim">): ReactElement {
  const { clientId, pickError } = route.params
  const { claims, query } = useClaims(DETAIL_REFRESH_MS)
  const claim = claims.find((held) => held.clientId === clientId)
  if (!claim) return <ClaimForm id={clientId} pickError={pickError} onBack={navigation.goBack} />
  return (
    <ClaimDetail
      claim={claim}
      query={query}
      onBack={navigation.goBack}
      onCopied={(draft) => navigation.replace("Claim", draft)}
      onOpenReceipt={(title, file) => navigation.navigate("File", { title, file })}
    />
  )
}
