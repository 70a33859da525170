import { type AccessAction, formatInstant, londonTime } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { NotLoadedRow, SavedCopyLine } from "@/components/records/load-states"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Row, RowGroup } from "@/components/ui/row"
import { StatusTag } from "@/components/ui/status-tag"
import { useAccessLog } from "@/hooks/use-own-data"
import { type DayOfAccess, groupByPersonAndDay } from "@/services/profile/access-log"

const ROLES: Record<DayOfAccess["role"], string> = {
  owner: "Owner",
  site_manager: "Site manager",
  payroll: "Payroll",
  warden: "Fire warden",
}

const SENTENCES: Record<AccessAction, string> = {
  "profile.read": "Saw your name or details.",
  "profile.change": "Entered or changed your details.",
  "attendance.read": "Saw your check-ins.",
  "attendance.change": "Entered or changed a check-in or check-out.",
  "declarations.read": "Saw your signed declarations.",
  "declarations.change": "Changed the record of a declaration.",
  "documents.read": "Saw which documents you have signed.",
  "documents.change": "Changed the documents for you to sign.",
  "certifications.read": "Saw your certifications.",
  "certifications.change": "Verified or removed a certification.",
  "hours.read": "Saw your hours.",
  "hours.change": "Entered or updated your hours.",
  "claims.read": "Saw your expense claims.",
  "claims.change": "Updated an expense claim.",
  "roll_call.read": "Saw you on a fire roll call.",
  "roll_call.change": "Marked you in a fire roll call.",
  "phones.read": "Saw your signed-in phones.",
  "phones.change": "Signed one of your phones out.",
  "export.read": "Took a copy of all your data.",
  "export.change": "Changed a copy of your data.",
  "erasure.read": "Saw what deleting your data would remove.",
  "erasure.change": "Dealt with your deletion request.",
}

function timesOf({ firstAt, at }: DayOfAccess): string {
  const from = formatInstant(firstAt)
  return londonTime(firstAt) === londonTime(at) ? from : `${from}–${londonTime(at)}`
}

function AccessRow({ day }: { day: DayOfAccess }): ReactElement {
  return (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-36">
          <AppText className="font-medium">{day.actorName}</AppText>
          <AppText look="secondary" tone="muted">
            {timesOf(day)}
          </AppText>
        </View>
        <StatusTag tone="neutral" label={ROLES[day.role]} />
      </View>
      {day.actions.map((action) => (
        <AppText key={action} look="secondary">
          {SENTENCES[action]}
        </AppText>
      ))}
    </View>
  )
}

export function WhoLooked(): ReactElement {
  const log = useAccessLog()
  const days = groupByPersonAndDay(log.data?.pages.flatMap((page) => page.items) ?? [])
  return (
    <View className="gap-2">
      <RowGroup>
        {!log.data && <NotLoadedRow query={log} />}
        {log.data && days.length === 0 && <Row title="Nothing has been recorded." />}
        {days.map((day) => (
          <AccessRow key={day.id} day={day} />
        ))}
      </RowGroup>
      {log.data && <SavedCopyLine query={log} />}
      {log.hasNextPage && (
        <ActionButton
          label="Show older"
          weight="quiet"
          busyLabel={log.isFetchingNextPage && "Loading…"}
          onPress={() => void log.fetchNextPage()}
        />
      )}
    </View>
  )
}
