import type { StatusTagProps } from "@/components/ui/status-tag"

export const WAITING_TO_SEND: StatusTagProps = {
  label: "Waiting to send",
  tone: "warning",
  glyph: "upload-cloud",
}

export const QUEUED_SENTENCE = "Saved on this phone. It sends by itself when there is signal."
