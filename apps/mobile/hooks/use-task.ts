import { useRef, useState } from "react"
import { messageOf } from "@/lib/words"
import { haptics } from "@/services/device/haptics"

export interface Task {
  busy: boolean
  error: string | null
  /** `busy` for a handler, which then need not be made anew, and its form redrawn, as work starts. */
  isRunning(): boolean
  /** Ignored while an earlier run is under way, so a double tap acts once. */
  run(work: () => Promise<void>): void
}

/** What a button needs to do something that takes time and can fail. */
export function useTask(): Task {
  const running = useRef(false)
  const [state, setState] = useState<Pick<Task, "busy" | "error">>({ busy: false, error: null })

  async function run(work: () => Promise<void>): Promise<void> {
    if (running.current) return
    running.current = true
    setState({ busy: true, error: null })
    const error = await work().then(() => null, messageOf)
    if (error) haptics.failure()
    running.current = false
    setState({ busy: false, error })
  }

  const isRunning = (): boolean => running.current
  return { ...state, isRunning, run: (work) => void run(work) }
}
