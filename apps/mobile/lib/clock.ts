export interface Clock {
  now(): number
  /** Counts elapsed time, so setting the phone's clock moves nothing. Gives a way to cancel. */
  after(ms: number, run: () => void): () => void
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms)
    return () => clearTimeout(timer)
  },
}
