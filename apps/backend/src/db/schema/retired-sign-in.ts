import { boolean, index, pgTable, text, timestamp } from "drizzle-orm/pg-core"
import { workerColumns } from "../columns"
import { policies } from "../policies"
import { belongsToWorker } from "./workers"

// Release 0.2.0's sign-in tables. Nothing uses them, and the next migration drops them.

const moment = { withTimezone: true } as const
const libraryColumns = {
  id: text().primaryKey(),
  createdAt: timestamp(moment).notNull().defaultNow(),
  updatedAt: timestamp(moment).notNull().defaultNow(),
}

/** better-auth's "user" is one try at signing in, under a made-up address. */
export const signInAttempts = pgTable(
  "sign_in_attempts",
  {
    ...libraryColumns,
    ...workerColumns,
    email: text().notNull(),
    emailVerified: boolean().notNull().default(true),
    inviteeKey: text().notNull(),
  },
  (t) => [
    belongsToWorker(t),
    index().on(t.workerId),
    index().on(t.email),
    index().on(t.inviteeKey),
    ...policies(),
  ],
)

const attemptColumns = {
  ...libraryColumns,
  userId: text()
    .notNull()
    .references(() => signInAttempts.id, { onDelete: "cascade" }),
  expiresAt: timestamp(moment).notNull(),
}

/** Mailed codes and authorization codes, both hashed. */
export const signInCodes = pgTable(
  "sign_in_codes",
  { ...attemptColumns, identifier: text().notNull(), value: text().notNull() },
  (t) => [index().on(t.identifier), index().on(t.userId), ...policies()],
)

export const signInSessions = pgTable(
  "sign_in_sessions",
  // The last two stay empty: better-auth is never shown the caller's headers.
  { ...attemptColumns, token: text().notNull().unique(), ipAddress: text(), userAgent: text() },
  (t) => [index().on(t.userId), ...policies()],
)

/** better-auth's access token, which is swapped for a worker's token within the same request. */
export const signInGrants = pgTable(
  "sign_in_grants",
  {
    ...attemptColumns,
    token: text().notNull(),
    clientId: text().notNull(),
    sessionId: text(),
    authorizationCodeId: text(),
    scopes: text().array().notNull(),
  },
  (t) => [index().on(t.userId), ...policies()],
)

export const signInClients = pgTable(
  "sign_in_clients",
  {
    id: text().primaryKey(),
    clientId: text().notNull().unique(),
    tokenEndpointAuthMethod: text().notNull(),
    skipConsent: boolean().notNull(),
  },
  () => policies(),
)
