import { MINUTE_MS } from "@cwc/domain"
import type * as Phone from "./large-file"

/** The browser itself moves a large blob to disk. */
export const saveLargeFile: typeof Phone.saveLargeFile = async (name, body) => {
  const blob = await new Response(body).blob()
  return {
    async share(mimeType) {
      const link = document.createElement("a")
      link.href = URL.createObjectURL(blob.slice(0, blob.size, mimeType))
      link.download = name.replace(/.*\//, "")
      link.click()
      setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS)
    },
  }
}
