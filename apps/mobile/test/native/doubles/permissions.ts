import type { PermissionResponse, PermissionStatus } from "expo"
import { Platform } from "react-native"
import { type Grant, type PermissionName, state } from "./state"

export const permissionResponse = (name: PermissionName) => responseFor(state.permissions[name])

export function responseFor(grant: Grant): PermissionResponse {
  return {
    status: (grant === "blocked" ? "denied" : grant) as PermissionStatus,
    granted: grant === "granted",
    canAskAgain: grant !== "blocked",
    expires: "never",
  }
}

/** iOS asks only once. Android asks twice. */
export function prompt(name: PermissionName) {
  const before = state.permissions[name]
  if (before === "granted" || before === "blocked") return
  state.prompts.push(name)
  const answer = state.answers[name]
  if (answer === "deny") {
    const mayAskAgain = Platform.OS === "android" && before === "undetermined"
    state.permissions[name] = mayAskAgain ? "denied" : "blocked"
    return
  }
  state.permissions[name] = "granted"
  if (name !== "location") return
  state.preciseLocation = answer !== "approximate"
  state.allowedOnce = answer === "allow-once"
}
