const LEAST_SPAN = 30
const LEAST_INK = 60

type Stroke = readonly { x: number; y: number }[]

const span = (values: number[]): number => Math.max(...values) - Math.min(...values)

function lengthOf(stroke: Stroke): number {
  return stroke.reduce((length, { x, y }, index) => {
    const previous = stroke[index - 1] ?? { x, y }
    return length + Math.hypot(x - previous.x, y - previous.y)
  }, 0)
}

/** Initials or a cross count. A dot, a few taps or a smudge from a glove do not. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const points = strokes.flat()
  const ink = strokes.reduce((total, stroke) => total + lengthOf(stroke), 0)
  const size = Math.hypot(span(points.map(({ x }) => x)), span(points.map(({ y }) => y)))
  return ink >= LEAST_INK && size >= LEAST_SPAN
}
