import { shareAsync } from "expo-sharing"
import { files } from "./files"

/** Offers a stored file to the phone's share sheet. */
export async function shareFile(name: string, mimeType: string): Promise<void> {
  await shareAsync(await files.uri(name), { mimeType })
}
