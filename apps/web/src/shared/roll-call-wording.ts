import type { ListedPerson, PersonStatus } from "@cwc/domain"

export const STATUS_TITLES: Record<PersonStatus, string> = {
  missing: "Missing",
  toCheck: "May be on site",
  notSeen: "Not seen",
  safe: "Safe",
  absent: "Not here today",
}

export const ALARM_KINDS = { drill: "Drill", real: "Real alarm" } as const

const KINDS = { worker: "", visitor: "Visitor", added: "Not on the list" } as const

/** The line under a name. */
export function aboutPerson({
  kind,
  detail,
  hint,
}: Pick<ListedPerson, "kind" | "detail" | "hint">): string {
  return [KINDS[kind], detail, hint].filter(Boolean).join(" · ")
}
