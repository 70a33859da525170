// What Uniwind uses of culori in a browser. The theme is written in RGB, so one colour space is enough.
import { useMode as addColourSpace } from "culori/src/modes.js"
import rgb from "culori/src/rgb/definition.js"

addColourSpace(rgb)

export { formatHex, formatHex8 } from "culori/src/formatter.js"
export { default as parse } from "culori/src/parse.js"
