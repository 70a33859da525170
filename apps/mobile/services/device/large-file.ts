import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

export interface LargeFile {
  share(mimeType: string): Promise<void>
}

function succeeds(write: () => void): boolean {
  try {
    write()
    return true
  } catch {
    return false
  }
}

/** Writes a download as it arrives, since it may not fit in memory. Gives null if the disk is full. */
export async function saveLargeFile(
  name: string,
  body: ReadableStream<Uint8Array>,
): Promise<LargeFile | null> {
  const file = new File(Paths.document, name)
  const reader = body.getReader()
  let isWhole = false
  try {
    if (file.exists) file.delete()
    let hasRoom = succeeds(() => file.create({ intermediates: true }))
    while (hasRoom && !isWhole) {
      const { done, value } = await reader.read()
      isWhole = done
      if (value) hasRoom = succeeds(() => file.write(value, { append: true }))
    }
  } finally {
    // A part is of no use, and could leave no room for a check-in.
    if (!isWhole && file.exists) file.delete()
  }
  if (isWhole) return { share: (mimeType) => shareAsync(file.uri, { mimeType }) }
  await reader.cancel()
  return null
}
