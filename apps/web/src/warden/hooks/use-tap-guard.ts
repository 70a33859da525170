import { useState } from "react"

/** A thumb that lands sooner than this after the rows moved was aimed at someone else. */
const REACTION_MS = 700

export interface TapGuard {
  rowsMoved: () => void
  isTooSoon: () => boolean
}

function openTapGuard(): TapGuard {
  let movedAt = -Infinity
  return {
    rowsMoved: () => void (movedAt = performance.now()),
    isTooSoon: () => performance.now() - movedAt < REACTION_MS,
  }
}

export const useTapGuard = (): TapGuard => useState(openTapGuard)[0]
