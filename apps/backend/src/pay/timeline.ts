/**
 * When to say that a step happened: at the time reported, if any, but never in the future and
 * never before the step that it follows, since a phone's clock can say anything.
 */
export function stepTime({ reported, after }: { reported?: string; after?: string }): string {
  const now = Date.now()
  const past = reported ? Math.min(Date.parse(reported), now) : now
  return new Date(after ? Math.max(past, Date.parse(after)) : past).toISOString()
}
