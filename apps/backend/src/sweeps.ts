import type { Sweep } from "./jobs/sweeps"
import { oldMailSweep } from "./mail/records"
import { signInSweep } from "./sign-in/sweep"

/** Everything that the servers do on a timetable. */
export const sweeps: readonly Sweep[] = [oldMailSweep, signInSweep]
