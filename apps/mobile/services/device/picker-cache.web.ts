import type * as Phone from "./picker-cache"

export const readPickerCopy: typeof Phone.readPickerCopy = async (uri) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer())

export const discardPickerCopy: typeof Phone.discardPickerCopy = (uri) => URL.revokeObjectURL(uri)
