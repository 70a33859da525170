import { MINUTE_MS } from "@cwc/domain"
import { sendRequest } from "./client"
import { addressOf, type ParamsOf, type ReadPath } from "./queries"

/** Files need the bearer token, so a plain link can't fetch them. */
export async function saveFile(address: string, name?: string): Promise<Blob> {
  const response = await sendRequest(new Request(address))
  const file = await response.blob()
  const link = document.createElement("a")
  link.href = URL.createObjectURL(file)
  link.download =
    name ?? /filename="(.+)"/.exec(response.headers.get("content-disposition") ?? "")?.[1] ?? ""
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS)
  return file
}

export function saveAnswer<P extends ReadPath>(path: P, params: ParamsOf<P>): Promise<Blob> {
  return saveFile(addressOf(path, params))
}

/** Prints one of the server's pages from a tab of its own, since phones can't print a frame. */
export async function printPage<P extends ReadPath>(path: P, params: ParamsOf<P>): Promise<void> {
  // Opened first, while the browser still counts it as the user's doing.
  const tab = window.open()
  if (!tab) throw new Error("Allow pop-ups for this site, then try again.")
  try {
    const response = await sendRequest(new Request(addressOf(path, params)))
    tab.document.write(await response.text())
    tab.document.close()
    await Promise.allSettled([...tab.document.images].map((image) => image.decode()))
    tab.setTimeout(() => tab.print())
  } catch (error) {
    tab.close()
    throw error
  }
}
