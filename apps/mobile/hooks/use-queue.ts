import { useStore } from "zustand"
import type { Action } from "@/services/queue/action"
import { useAccount } from "./use-account"

/** Every action on the phone, oldest first: those still to send, and those not accepted. */
export function useActions(): Action[] {
  return useStore(useAccount().queue.state, (state) => state.actions)
}
