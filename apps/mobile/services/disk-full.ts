import { t } from "@/lib/words"

/** Turns a failed write into words that a worker can act on. */
export function diskFull(cause: unknown): never {
  throw new Error(t("Not saved: this phone's storage is full. Free some space and try again."), {
    cause,
  })
}
