import { accessLogSweep } from "./access-log/batches"
import { keptRecordsSweep } from "./erasure/keep"
import { idempotencyKeySweep } from "./http/idempotency"
import type { Sweep } from "./jobs/sweeps"
import { oldMailSweep } from "./mail/records"
import { retentionSweep } from "./retention/sweep"
import { signInSweep } from "./sign-in/sweep"
import { staffTokenSweep } from "./staff/tokens"

/** Everything that the servers do on a timetable. */
export const sweeps: readonly Sweep[] = [
  retentionSweep,
  keptRecordsSweep,
  oldMailSweep,
  signInSweep,
  idempotencyKeySweep,
  staffTokenSweep,
  accessLogSweep,
]
