/** The PostgreSQL error codes that we act on. */
const CODES = {
  foreign_key_violation: "23503",
  unique_violation: "23505",
  deadlock: "40P01",
  too_many_connections: "53300",
} as const

/** Looks through causes too, because Drizzle wraps the driver's errors. */
export function isDatabaseError(error: unknown, kind: keyof typeof CODES): boolean {
  if (!(error instanceof Error)) return false
  return ("code" in error && error.code === CODES[kind]) || isDatabaseError(error.cause, kind)
}
