import { type Compliance, londonDate, MINUTE_MS, type Worker } from "@cwc/domain"
import type { UseQueryResult } from "@tanstack/react-query"
import { complianceOf, type HeldCard, heldCards } from "@/services/profile/cards"
import { useAccount } from "./use-account"
import { useAssignments } from "./use-assignments"
import { useNow } from "./use-now"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"

export function useCertifications(): { cards: HeldCard[]; query: UseQueryResult; today: string } {
  const { queue } = useAccount()
  const query = useRecords("certifications")
  const today = londonDate(useNow(MINUTE_MS))
  const cards = heldCards(query.data?.items ?? [], useActions(), queue.fileName, today)
  return { cards, query, today }
}

export function useCompliance(me: Worker): Compliance {
  const { cards, query, today } = useCertifications()
  const sites = useRecords("sites").data?.items
  const assignments = useAssignments()
  return complianceOf(me, { cards: query.data ? cards : undefined, sites, assignments, today })
}
