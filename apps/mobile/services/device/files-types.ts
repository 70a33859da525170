/**
 * Names are relative paths, such as "<workerId>/outbox/<uuid>.png". Store the name, never the uri:
 * iOS moves the app's folder at each update.
 */
export interface Files {
  /** Creates folders. A half-written file never appears under its name. Throws on a full disk. */
  write(name: string, bytes: Uint8Array): Promise<void>
  read(name: string): Promise<Uint8Array>
  exists(name: string): Promise<boolean>
  /** An absent file is fine. */
  remove(name: string): Promise<void>
  /** The full name of every file under the folder, at any depth. */
  list(folder: string): Promise<string[]>
  removeFolder(folder: string): Promise<void>
  /** What to append to a FormData to upload the file. */
  formPart(name: string): Promise<Blob>
  /** For an Image or the PDF view. */
  uri(name: string): Promise<string>
}
