import { requireOptionalNativeModule } from "expo"
import { newId } from "./crypto"

/** The functions of modules/background-time. */
export interface BackgroundTimeModule {
  begin(name: string): Promise<void>
  end(name: string): Promise<void>
}

// Only iOS has it, because only iOS suspends an app as soon as it leaves the screen.
const backgroundTime = requireOptionalNativeModule<BackgroundTimeModule>("BackgroundTime")

/** Keeps a pocketed or woken app running until the work ends, for about 30 s at most. */
export async function withBackgroundTime<T>(work: () => Promise<T>): Promise<T> {
  if (!backgroundTime) return work()
  const name = newId()
  // The work doesn't wait for the answer, and goes ahead if time is refused.
  backgroundTime.begin(name).catch(() => {})
  try {
    return await work()
  } finally {
    backgroundTime.end(name).catch(() => {})
  }
}
