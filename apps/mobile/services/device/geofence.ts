import type { Geofence } from "@cwc/domain"
import { GeofencingEventType, startGeofencingAsync } from "expo-location"
import { defineTask, unregisterTaskAsync } from "expo-task-manager"

const EXIT_TASK = "site-exit"

/**
 * Call this from the entry file: the system starts the app with no screen to deliver an exit.
 * An exit carries no fix and can be false, at registration or a cold start above all.
 */
export function onGeofenceExit(handler: () => Promise<void>): void {
  defineTask<{ eventType: GeofencingEventType }>(EXIT_TASK, async ({ data, error }) => {
    if (!error && data.eventType === GeofencingEventType.Exit) await handler()
  })
}

/** Replaces any earlier fence, which also lets the system report an exit again. */
export async function armGeofence({ lat, lng, radiusM }: Geofence): Promise<void> {
  await startGeofencingAsync(EXIT_TASK, [
    {
      identifier: "site",
      latitude: lat,
      longitude: lng,
      radius: radiusM,
      notifyOnEnter: false,
      notifyOnExit: true,
    },
  ])
}

/** Never throws. */
export async function disarmGeofence(): Promise<void> {
  // stopGeofencingAsync refuses once permission is revoked. This fails only if there is no fence.
  await unregisterTaskAsync(EXIT_TASK).catch(() => {})
}
