/** Moves this realm's `Date` to the run's time of day, and on by whatever `extraMs` gives. */
exports.shiftDate = (extraMs = () => 0) => {
  const TrueDate = Date
  const shiftMs = Number(process.env.CLOCK_SHIFT_MS)
  const now = () => TrueDate.now() + shiftMs + extraMs()
  globalThis.Date = new Proxy(TrueDate, {
    construct: (target, given, newTarget) =>
      Reflect.construct(target, given.length > 0 ? given : [now()], newTarget),
    get: (target, name) => (name === "now" ? now : Reflect.get(target, name)),
  })
}
