import { type PersonStatus, SECOND_MS, type Standing } from "@cwc/domain"
import { useEffect, useEffectEvent, useState } from "react"

const HANDS_OFF_MS = 5 * SECOND_MS
const ACTIVITY = ["pointerdown", "pointerup", "keydown", "scroll"]

/** The section that each person's row is in, in the order shown. */
export type Places = Map<string, PersonStatus>

const placesOf = (standings: Standing[]): Places =>
  new Map(standings.map(({ person, status }) => [person.id, status]))

export interface SteadyOrder {
  places: Places
  isOutOfOrder: boolean
  regroup: () => void
}

/**
 * Keeps every row where it is while the warden works. Rows are regrouped when asked, or by
 * themselves once the top of the list has been left untouched for a while.
 */
export function useSteadyOrder(standings: Standing[], onMoved: () => void): SteadyOrder {
  const [places, setPlaces] = useState(() => placesOf(standings))
  const isOutOfOrder =
    standings.length !== places.size ||
    standings.some(({ person, status }) => places.get(person.id) !== status)
  const regroup = (): void => setPlaces(placesOf(standings))

  const regroupIfAtTop = useEffectEvent(() => {
    if (scrollY > innerHeight / 4) return
    onMoved()
    regroup()
  })

  useEffect(() => {
    if (!isOutOfOrder) return undefined
    let timer: ReturnType<typeof setTimeout>
    function waitAgain(): void {
      clearTimeout(timer)
      timer = setTimeout(() => regroupIfAtTop(), HANDS_OFF_MS)
    }
    waitAgain()
    for (const type of ACTIVITY) addEventListener(type, waitAgain, { passive: true })
    return () => {
      clearTimeout(timer)
      for (const type of ACTIVITY) removeEventListener(type, waitAgain)
    }
  }, [isOutOfOrder, places])

  return { places, isOutOfOrder, regroup }
}
