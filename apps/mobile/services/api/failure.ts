import { errorBodySchema } from "@cwc/domain"
import { parseJson } from "@/lib/parse-json"
import { t } from "@/lib/words"

/** Only `refused` is final. The request may have been stored whichever of the others it was. */
export type FailureKind = "refused" | "signed-out" | "no-connection" | "server-trouble"

export class ApiFailure extends Error {
  readonly kind: FailureKind

  constructor(kind: FailureKind, message: string) {
    super(message)
    this.kind = kind
  }
}

export const noConnection = (): ApiFailure =>
  new ApiFailure("no-connection", t("No connection to the server."))

export const isTemporary = (status: number): boolean =>
  status >= 500 || status === 408 || status === 429

/** Believes a status only with our own error body: a Wi-Fi login page can send any status. */
export function failureFrom(status: number, text: string): ApiFailure {
  const message = parseJson(errorBodySchema, text)?.error.message
  if (status === 413) return new ApiFailure("refused", message ?? t("That is too large to send."))
  if (message === undefined) {
    return status >= 500
      ? new ApiFailure("server-trouble", t("The server isn't answering."))
      : noConnection()
  }
  if (status === 401) return new ApiFailure("signed-out", message)
  const isFinal = status >= 400 && !isTemporary(status)
  return new ApiFailure(isFinal ? "refused" : "server-trouble", message)
}
