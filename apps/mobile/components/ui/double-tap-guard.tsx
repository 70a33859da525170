import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react"
import { Pressable, type PressableProps } from "react-native"

const DOUBLE_TAP_MS = 500

const JustAppeared = createContext(false)

/** Keeps its buttons from taking the second half of a double tap that made them appear. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [justAppeared, setJustAppeared] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setJustAppeared(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return <JustAppeared value={justAppeared}>{children}</JustAppeared>
}

export function GuardedPressable({ disabled, ...props }: PressableProps): ReactElement {
  const justAppeared = use(JustAppeared)
  return <Pressable disabled={disabled || justAppeared} {...props} />
}
