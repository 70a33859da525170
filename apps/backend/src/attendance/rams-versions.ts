import type { RamsShown } from "@cwc/domain"
import { and, eq, or } from "drizzle-orm"
import type { Db } from "../db/database"
import { documentVersions } from "../db/schema/documents"
import { fileUrl } from "../files/urls"

type RamsVersion = RamsShown[number]

export const isSameVersion =
  (one: RamsVersion) =>
  (other: RamsVersion): boolean =>
    one.documentId === other.documentId && one.version === other.version

/** Those of these versions that exist, by title. */
export async function readRamsVersions(
  db: Db,
  rams: RamsShown,
): Promise<(RamsVersion & { title: string; fileUrl: string })[]> {
  if (rams.length === 0) return []
  const wanted = rams.map(({ documentId, version }) =>
    and(eq(documentVersions.documentId, documentId), eq(documentVersions.version, version)),
  )
  const versions = await db
    .select()
    .from(documentVersions)
    .where(or(...wanted))
    .orderBy(documentVersions.title)
  return versions.map((version) => ({ ...version, fileUrl: fileUrl(version.fileId) }))
}
