import { File, Paths } from "expo-file-system"

export function readPickerCopy(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes()
}

/** Deletes only the app's own cached copy, never the worker's original. */
export function discardPickerCopy(uri: string): void {
  const copy = new File(uri)
  if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete()
}
