import {
  declarationSchema,
  oversizeMessage,
  type UploadPurpose,
  uploadResultSchema,
} from "@cwc/domain"
import { t } from "@/lib/words"
import type { Api } from "@/services/api/client"
import { ApiFailure } from "@/services/api/failure"
import type { Files } from "@/services/device/files-types"
import { type RecordOf, type ResourceName, RESOURCES } from "@/services/records/resources"
import type { Action } from "./action"
import type { Step } from "./action-kinds"
import type { ActionStore } from "./action-store"

export interface Sender {
  api: Api
  files: Files
  store: ActionStore
  onRecord<Name extends ResourceName>(name: Name, record: RecordOf<Name>): Promise<void>
}

const lostFileWords = (): Record<UploadPurpose, string> => ({
  signature: t("Its signature is no longer on this phone."),
  receipt: t("Its receipt is no longer on this phone."),
  certification: t("Its certification is no longer on this phone."),
})

async function postRecord<Name extends ResourceName>(
  { api, onRecord }: Sender,
  { path, body, updates }: { path: string; body: object; updates: Name | null },
  signal: AbortSignal,
): Promise<void> {
  if (updates === null) await api.post(path, body, declarationSchema, signal)
  else await onRecord(updates, await api.post(path, body, RESOURCES[updates].schema, signal))
}

/** Sends one request, and gives the action as it stands once the server has answered. */
export async function sendStep(
  sender: Sender,
  action: Action,
  step: Step,
  signal: AbortSignal,
): Promise<Action> {
  const advanced = { ...action, stepsDone: action.stepsDone + 1, attempts: 0, lastError: null }
  if ("path" in step) {
    await postRecord(sender, step, signal)
    return advanced
  }

  const { api, files, store } = sender
  const name = store.fileName(action.clientId, step.upload)
  if (!(await files.exists(name))) {
    throw new ApiFailure("refused", lostFileWords()[step.purpose])
  }
  const file = await files.formPart(name)
  // A refusal that comes while a body is still going up can look like a dropped connection.
  const oversize = oversizeMessage(step.purpose, file.size)
  if (oversize) throw new ApiFailure("refused", oversize)
  const fields = { clientId: step.upload.id, purpose: step.purpose }
  const { url } = await api.upload("/uploads", { fields, file }, uploadResultSchema, signal)
  return { ...advanced, uploadedUrls: [...action.uploadedUrls, url] }
}
