import { addNetworkStateListener } from "expo-network"

/** "Connected" is a reason to try now. It doesn't promise that the server can be reached. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false))
  return () => subscription.remove()
}
