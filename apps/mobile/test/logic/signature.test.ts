import { expect, test } from "vitest"
import { judgeMark } from "@/lib/signature"

/** A stroke through these corners, with a finger's tremble. */
function stroke(...corners: number[][]) {
  return corners.slice(1).flatMap(([toX, toY], index) => {
    const [x, y] = corners[index]
    return Array.from({ length: 21 }, (_, step) => ({
      x: x + ((toX - x) * step) / 20 + Math.sin(step * 2) / 2,
      y: y + ((toY - y) * step) / 20 + Math.cos(step * 3) / 2,
    }))
  })
}

const swipeUp = stroke([200, 160], [195, 20])
const scrawl = Array.from({ length: 60 }, (_, at) => ({ x: at * 3, y: 80 + 15 * Math.sin(at) }))

test.each([
  ["a swipe up", "swipe", [swipeUp]],
  ["a swipe across", "swipe", [stroke([20, 90], [260, 70])]],
  ["a thumb's arc", "swipe", [stroke([200, 170], [187, 120], [187, 70], [200, 10])]],
  ["up and down without lifting", "swipe", [stroke([200, 90], [198, 10], [204, 170])]],
  ["a second try at scrolling", "swipe", [swipeUp, stroke([150, 30], [165, 150])]],
  ["a swipe and a tap", "swipe", [swipeUp, [{ x: 20, y: 20 }]]],
  ["taps", "too-small", [[{ x: 20, y: 20 }], [{ x: 200, y: 120 }]]],
  ["a cross", "signature", [stroke([100, 50], [140, 110]), stroke([140, 50], [100, 110])]],
  ["an upright cross", "signature", [stroke([100, 50], [100, 110]), stroke([70, 80], [130, 80])]],
  ["I L", "signature", [stroke([60, 50], [60, 110]), stroke([90, 50], [90, 110], [120, 110])]],
  ["M in one stroke", "signature", [stroke([60, 110], [70, 50], [85, 90], [100, 50], [110, 110])]],
  ["a flat scrawl", "signature", [scrawl]],
])("%s is judged: %s", (_, mark, strokes) => {
  expect(judgeMark(strokes)).toBe(mark)
})
