import { Platform } from "react-native"
import { type PermissionName, state } from "./state"

export function permissionResponse(name: PermissionName) {
  const grant = state.permissions[name]
  return {
    status: grant === "blocked" ? "denied" : grant,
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
