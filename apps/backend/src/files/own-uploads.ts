import { FILE_RULES, type FileType, phrase, type UploadPurpose } from "@cwc/domain"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../db/database"
import { prepared } from "../db/prepared"
import { files } from "../db/schema/files"
import { Refusal } from "../http/refusals"
import { fileIdIn } from "./urls"

export interface OwnUpload {
  id: string
  type: FileType
  sha256: string
}

const uploadById = prepared((db) =>
  db
    .select({ id: files.id, type: files.type, sha256: files.sha256 })
    .from(files)
    .where(and(eq(files.id, sql.placeholder("id")), eq(files.purpose, sql.placeholder("purpose")))),
)

/** A write may cite only what its author uploaded, and only for the purpose given then. */
export async function ownUpload(db: Db, purpose: UploadPurpose, url: string): Promise<OwnUpload> {
  const [upload] = await uploadById(db).execute({ id: fileIdIn(url), purpose })
  const { noun } = FILE_RULES[purpose]
  if (!upload) throw new Refusal("invalid", phrase(`Upload the ${noun} first.`))
  return upload
}
