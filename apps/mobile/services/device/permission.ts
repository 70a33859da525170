import type { PermissionResponse } from "expo"

/** "denied" can be asked for again; only Settings can change "blocked". */
export type Permission = "granted" | "undetermined" | "denied" | "blocked"

export function permissionFrom({ granted, status, canAskAgain }: PermissionResponse): Permission {
  if (granted) return "granted"
  if (status === "undetermined") return "undetermined"
  return canAskAgain ? "denied" : "blocked"
}
