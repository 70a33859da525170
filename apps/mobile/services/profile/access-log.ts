import { type AccessAction, type AccessLogLine, londonDate } from "@cwc/domain"

/** All that one person did with the worker's data on one day. */
export interface DayOfAccess extends Pick<
  AccessLogLine,
  "id" | "actorName" | "role" | "issuedBy" | "at" | "firstAt"
> {
  actions: AccessAction[]
}

/** Takes and gives the newest first. */
export function groupByPersonAndDay(lines: readonly AccessLogLine[]): DayOfAccess[] {
  const days = new Map<string, DayOfAccess>()
  for (const line of lines) {
    const key = `${londonDate(line.at)} ${line.role} ${line.actorName}\n${line.issuedBy}`
    const day = days.get(key) ?? { ...line, actions: [] }
    days.set(key, {
      ...day,
      firstAt: line.firstAt < day.firstAt ? line.firstAt : day.firstAt,
      actions: [...new Set([...day.actions, `${line.subject}.${line.kind}` as const])],
    })
  }
  return [...days.values()]
}
