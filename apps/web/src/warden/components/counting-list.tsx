import type { Standing } from "@cwc/domain"
import { type ReactElement, type ReactNode, useCallback } from "react"
import { ActionButton } from "../../shared/action-button"
import { useSteadyOrder } from "../hooks/use-steady-order"
import type { TapGuard } from "../hooks/use-tap-guard"
import type { Phone } from "../phone/phone"
import { BottomBar } from "./bottom-bar"
import { Sections } from "./sections"

interface CountingListProps {
  phone: Phone
  guard: TapGuard
  standings: Standing[]
  today: number
  onOpen: (personId: string) => void
  onAdd: () => void
  /** Shown below the last row. */
  children: ReactNode
}

export function CountingList({
  phone,
  guard,
  standings,
  today,
  onOpen,
  onAdd,
  children,
}: CountingListProps): ReactElement {
  const { places, isOutOfOrder, regroup } = useSteadyOrder(standings, guard.rowsMoved)
  const tickSafe = useCallback(
    (personId: string) => {
      if (!guard.isTooSoon()) phone.tick(personId, "safe")
    },
    [phone, guard],
  )

  const unshown = standings.filter(
    ({ person, status }) => status === "missing" && places.get(person.id) !== status,
  ).length

  function showMissingFirst(): void {
    regroup()
    scrollTo(0, 0)
  }

  return (
    <>
      <Sections
        standings={standings}
        places={places}
        today={today}
        onSafe={tickSafe}
        onOpen={onOpen}
      />
      {children}
      <BottomBar>
        <ActionButton onClick={onAdd}>Add person</ActionButton>
        <ActionButton weight={isOutOfOrder ? "main" : "secondary"} onClick={showMissingFirst}>
          {unshown > 0 ? `Show ${unshown} more` : "Missing first"}
        </ActionButton>
      </BottomBar>
    </>
  )
}
