export interface Point {
  x: number
  y: number
}

export interface Drawing {
  png: Uint8Array
  /** In points from the pad's top left corner. */
  strokes: Point[][]
}

export interface SignatureCanvasProps {
  /** True while a finger is down: lock any scrolling view around the pad. */
  onDrawingChange: (drawing: boolean) => void
  /** Called after every finished stroke. */
  onChange: (drawing: Drawing | null) => void
}

/** Paper and ink in both themes, as on the signed record. */
export const PEN = {
  penColor: "#0a0a0a",
  backgroundColor: "#ffffff",
  minWidth: 1,
  maxWidth: 2.2,
  minDistance: 2,
} as const
