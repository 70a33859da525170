/** A random UUID. Safari 15.3 and Chrome 90 lack crypto.randomUUID. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36))
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, (_, at: number) =>
    ((digits[at] ?? 0) % 16).toString(16),
  )
}
