const LEAST_SPAN = 30
const LEAST_INK = 60
/** A shorter stroke is a tap. */
const LEAST_STROKE = 10
/** How far a swipe may bow, as a share of its length: a thumb moves in an arc. */
const MOST_BOW = 0.12
/** Lines closer in direction than this, about 25 degrees, are the same swipe made again. */
const SAME_DIRECTION_SINE = 0.42

interface Point {
  x: number
  y: number
}
type Stroke = readonly Point[]

export type Mark = "too-small" | "swipe" | "signature"

const span = (values: number[]): number => Math.max(...values) - Math.min(...values)
const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y)

const lengthOf = (stroke: Stroke): number =>
  stroke.reduce((length, point, index) => length + distance(point, stroke[index - 1] ?? point), 0)

const furthestFrom = (from: Point, stroke: Stroke): Point =>
  stroke.reduce((best, point) => (distance(from, point) > distance(from, best) ? point : best))

/** The angle of a stroke that keeps to one line, or NaN if it doesn't. */
function directionOf(stroke: Stroke): number {
  const end = furthestFrom(stroke[0] ?? { x: 0, y: 0 }, stroke)
  const start = furthestFrom(end, stroke)
  const angle = Math.atan2(end.y - start.y, end.x - start.x)
  const width = span(stroke.map(({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle)))
  return width <= MOST_BOW * distance(start, end) ? angle : NaN
}

/** Initials or a cross count. Taps, a smudge from a glove and attempts to scroll do not. */
export function judgeMark(strokes: readonly Stroke[]): Mark {
  const lines = strokes.filter((stroke) => lengthOf(stroke) >= LEAST_STROKE)
  const points = lines.flat()
  const ink = lines.reduce((total, stroke) => total + lengthOf(stroke), 0)
  const size = Math.hypot(span(points.map(({ x }) => x)), span(points.map(({ y }) => y)))
  if (ink < LEAST_INK || size < LEAST_SPAN) return "too-small"

  const angles = lines.map(directionOf)
  const isSwipe = angles.every(
    (angle) => Math.abs(Math.sin(angle - (angles[0] ?? 0))) < SAME_DIRECTION_SINE,
  )
  return isSwipe ? "swipe" : "signature"
}
