import type { StatusTagProps } from "@/components/ui/status-tag"

export const WAITING_TO_SEND: StatusTagProps = {
  label: "Waiting to send",
  tone: "warning",
  glyph: "upload-cloud",
}

export const QUEUED_SENTENCE = "Saved on this phone. It sends by itself when there is signal."

export const REPORTED = "On the fire roll call"
export const NOT_REPORTED = "Saved on this phone, not on the fire roll call yet"
export const KEEP_APP_OPEN = "Keep the app open until this turns green."
