import { getTableName } from "drizzle-orm"
import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
  uuid,
} from "drizzle-orm/pg-core"

export const INSTANT_TYPE = "timestamp(3) with time zone"

/** An instant, written and read as an ISO 8601 string, which is what the API speaks. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString(),
})

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
})

export const companyColumns = { companyId: uuid().notNull() }
export const workerColumns = { ...companyColumns, workerId: uuid().notNull() }

type OwnerAndId = [owner: AnyPgColumn, id: AnyPgColumn]

/** Foreign keys bypass row policies, so each one names the owner too: no row points across. */
export function ownedReference(columns: OwnerAndId, foreignColumns: OwnerAndId): ForeignKeyBuilder {
  const [, id] = columns
  return foreignKey({ name: `${getTableName(id.table)}_${id.name}_fk`, columns, foreignColumns })
}
