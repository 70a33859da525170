import { vi } from "vitest"

/** Runs `work` with the clock stopped at `time`, for the test and for a server in its process. */
export async function atTime<T>(time: string, work: () => Promise<T>): Promise<T> {
  vi.setSystemTime(time)
  try {
    return await work()
  } finally {
    vi.useRealTimers()
  }
}
