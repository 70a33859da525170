import { sql } from "drizzle-orm"
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant, workerColumns } from "../columns"
import { policies } from "../policies"
import { mailOutbox } from "./jobs"
import { belongsToWorker } from "./workers"

/** A code belongs to the mail that carries it, and so goes when its worker is erased. */
export const mailedCodes = pgTable(
  "mailed_codes",
  {
    mailId: uuid()
      .primaryKey()
      .references(() => mailOutbox.id, { onDelete: "cascade" }),
    accountHash: text().notNull(),
    attemptHash: text().notNull(),
    codeHash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    /** Counted apart, so that a stranger can't use up the tries of the device that asked. */
    wrongTriesElsewhere: integer().notNull().default(0),
  },
  (t) => [index().on(t.accountHash), ...policies()],
)

export const authorizationCodes = pgTable(
  "authorization_codes",
  {
    codeHash: text().primaryKey(),
    ...workerColumns,
    /** Of the secret that lets the sign-in page choose among the address's employers. */
    ticketHash: text().notNull().unique(),
    /** Of the address that was proven. The code is void if the worker's address then changes. */
    addressHash: text().notNull(),
    redirectUri: text().notNull(),
    codeChallenge: text().notNull(),
    nonce: text(),
    /** Of the token that the code was exchanged for, which a replay revokes. */
    tokenHash: text(),
    issuedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (t) => [belongsToWorker(t), index().on(t.workerId), ...policies()],
)

/** The key that signs ID tokens: one for each AUTH_SECRET, and encrypted with it. */
export const signingKeys = pgTable(
  "signing_keys",
  { secretHash: text().primaryKey(), sealedKey: text().notNull() },
  () => policies(),
)

export const rateLimitCounts = pgTable(
  "rate_limit_counts",
  { keyHash: text().primaryKey(), used: integer().notNull(), resetsAt: instant().notNull() },
  () => policies(),
)
