import { extensionOf } from "@cwc/domain"
import { files } from "@/services/device/files"
import { shareFile } from "@/services/device/share"
import { diskFull } from "@/services/disk-full"
import type { AnyFile } from "@/services/records/downloads"
import type { Account } from "@/services/session/account"

const FOLDER = "shared"
/** With its subtitle, a name of four-byte characters still fits a file system's 255 bytes. */
const MAX_TITLE_LENGTH = 50

function fileNameOf(title: string, subtitle: string | undefined): string {
  const shortTitle = Array.from(title).slice(0, MAX_TITLE_LENGTH).join("")
  return (subtitle ? `${shortTitle} - ${subtitle}` : shortTitle)
    .replace(/[\s/\\:*?"<>|%#^`[\]{}]+/g, " ")
    .replace(/^[. ]+/, "")
}

/** The share sheet keeps a file's name, so it is given a copy that is named for people. */
export async function shareCopy(
  { cache, downloads }: Account,
  { file, title, subtitle }: { file: AnyFile; title: string; subtitle?: string },
): Promise<void> {
  const name = `${FOLDER}/${fileNameOf(title, subtitle)}.${extensionOf(file.type)}`
  const bytes = await files.read(await downloads.fetch(file))
  await files.removeFolder(cache.pathTo(FOLDER))
  await cache.write(name, bytes).catch(diskFull)
  await shareFile(cache.pathTo(name), file.type)
}
