import { files } from "./files"
import type * as Phone from "./share"

export const shareFile: typeof Phone.shareFile = async (name, mimeType) => {
  const link = document.createElement("a")
  link.href = await files.uri(name)
  link.type = mimeType
  link.download = name.replace(/.*\//, "")
  link.click()
}
