import { DARKEST, greyPng } from "./grey-png"
import type { Drawing, Point } from "./signature-types"

const WIDTH = 480
const HEIGHT = 240
const MARGIN = 12
const MAX_ENLARGEMENT = 1.5
const PEN_RADIUS = 1.8

const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
})

/** Cuts each corner, since a quick stroke arrives as a few far-apart points. */
function smoothed(stroke: Point[]): Point[] {
  return stroke.flatMap((point, index) => [
    between(point, stroke[index - 1] ?? point, 0.25),
    between(point, stroke[index + 1] ?? point, 0.25),
  ])
}

function extent(values: number[]): { middle: number; span: number } {
  const least = values.reduce((a, b) => Math.min(a, b))
  const most = values.reduce((a, b) => Math.max(a, b))
  return { middle: (least + most) / 2, span: most - least }
}

function centredOnPicture(strokes: Point[][]): Point[][] {
  const across = extent(strokes.flat().map(({ x }) => x))
  const down = extent(strokes.flat().map(({ y }) => y))
  const scale = Math.min(
    MAX_ENLARGEMENT,
    (WIDTH - 2 * MARGIN) / across.span,
    (HEIGHT - 2 * MARGIN) / down.span,
  )
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: WIDTH / 2 + (x - across.middle) * scale,
      y: HEIGHT / 2 + (y - down.middle) * scale,
    })),
  )
}

function pressPen(ink: Uint8Array, pen: Point): void {
  for (let y = Math.floor(pen.y - PEN_RADIUS); y <= Math.ceil(pen.y + PEN_RADIUS); y++) {
    for (let x = Math.floor(pen.x - PEN_RADIUS); x <= Math.ceil(pen.x + PEN_RADIUS); x++) {
      const cover = Math.min(1, PEN_RADIUS + 0.5 - Math.hypot(x - pen.x, y - pen.y))
      ink[y * WIDTH + x] = Math.max(ink[y * WIDTH + x] ?? 0, Math.round(cover * DARKEST))
    }
  }
}

function pictureOf(strokes: Point[][]): Uint8Array {
  const ink = new Uint8Array(WIDTH * HEIGHT)
  for (const stroke of centredOnPicture(strokes).map(smoothed).map(smoothed)) {
    stroke.forEach((from, index) => {
      const to = stroke[index + 1] ?? from
      const steps = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y)))
      for (let step = 0; step < steps; step++) pressPen(ink, between(from, to, step / steps))
    })
  }
  return greyPng(ink, WIDTH, HEIGHT)
}

/**
 * Draws the picture from the pad's strokes. A canvas's own PNG is full colour at the screen's pixel
 * density, many times too heavy for a weak signal, and could disagree with the strokes.
 */
export function drawingFrom(padStrokes: { points: Point[] }[]): Drawing | null {
  const strokes = padStrokes
    .map(({ points }) => points.map(({ x, y }) => ({ x, y })))
    .filter((stroke) => stroke.length > 0)
  return strokes.length > 0 ? { strokes, png: pictureOf(strokes) } : null
}
