import type { Assignment } from "@cwc/domain"
import { ofKind } from "@/services/queue/action"
import { useActions } from "./use-queue"
import { useRecords } from "./use-records"

/** `queued`: signed on this phone, and not yet sent. */
export type HeldAssignment = Assignment & { queued: boolean }

export function useAssignments(): HeldAssignment[] | undefined {
  const signings = ofKind(useActions(), "signDocument").filter((action) => !action.refused)
  return useRecords("assignments").data?.items.map((assignment) => {
    const signing = signings.find(
      ({ payload }) =>
        payload.assignmentId === assignment.id &&
        payload.documentVersion === assignment.document.version,
    )
    return signing && assignment.state === "pending"
      ? { ...assignment, state: "signed", signedAt: signing.createdAt, queued: true }
      : { ...assignment, queued: false }
  })
}
