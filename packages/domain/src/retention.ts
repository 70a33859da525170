import * as z from "zod"

export const RETENTION_KINDS = ["positions", "attendance", "visitors", "pay", "accessLog"] as const
export type RetentionKind = (typeof RETENTION_KINDS)[number]

export const retentionSchema = z.record(z.enum(RETENTION_KINDS), z.int().nullable()).meta({
  id: "Retention",
  description: "How many days each kind of record is kept. Null means that no limit is set.",
})
export type Retention = z.infer<typeof retentionSchema>
