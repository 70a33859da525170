// The rules import only types from the schemas, which keeps zod out of the warden's page.
export * from "./limits"
export * from "./link-expiry"
export * from "./mark-time"
export * from "./merge"
export * from "./names"
export * from "./report"
export * from "./schemas"
export * from "./status"
