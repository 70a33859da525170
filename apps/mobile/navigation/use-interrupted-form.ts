import { type NavigationProp, useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useAccount } from "@/hooks/use-account"
import { resumePick } from "@/services/drafts/receipt-picking"
import { keptCardForm } from "@/services/profile/card-form"
import type { StackRoutes } from "./routes"

/** Goes back to a claim or card form if the app was killed behind its camera or picker. */
export function useInterruptedForm(): void {
  const { cache, drafts, workerId } = useAccount()
  const navigation = useNavigation<NavigationProp<StackRoutes>>()
  useEffect(() => {
    void keptCardForm(cache).then(
      ({ picking }) => picking && navigation.navigate("AddCertification"),
    )
    void resumePick(drafts, workerId).then((pick) => pick && navigation.navigate("Claim", pick))
  }, [cache, drafts, workerId, navigation])
}
