import { type AccessAction, londonTime } from "@cwc/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import { NotLoadedRow, SavedCopyLine } from "@/components/records/load-states"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { Row, RowGroup } from "@/components/ui/row"
import { StatusTag } from "@/components/ui/status-tag"
import { useAccessLog } from "@/hooks/use-own-data"
import { formatInstant, t } from "@/lib/words"
import { type DayOfAccess, groupByPersonAndDay } from "@/services/profile/access-log"

const roles = (): Record<DayOfAccess["role"], string> => ({
  owner: t("Owner"),
  site_manager: t("Site manager"),
  payroll: t("Payroll"),
  warden: t("Fire warden"),
})

const sentences = (): Record<AccessAction, string> => ({
  "profile.read": t("Saw your name or details."),
  "profile.change": t("Entered or changed your details."),
  "attendance.read": t("Saw your check-ins."),
  "attendance.change": t("Entered or changed a check-in or check-out."),
  "declarations.read": t("Saw your signed declarations."),
  "declarations.change": t("Changed the record of a declaration."),
  "documents.read": t("Saw which documents you have signed."),
  "documents.change": t("Changed the documents for you to sign."),
  "certifications.read": t("Saw your certifications."),
  "certifications.change": t("Verified or removed a certification."),
  "hours.read": t("Saw your hours."),
  "hours.change": t("Entered or updated your hours."),
  "claims.read": t("Saw your expense claims."),
  "claims.change": t("Updated an expense claim."),
  "roll_call.read": t("Saw you on a fire roll call."),
  "roll_call.change": t("Marked you in a fire roll call."),
  "phones.read": t("Saw your signed-in phones."),
  "phones.change": t("Signed one of your phones out."),
  "export.read": t("Took a copy of all your data."),
  "export.change": t("Changed a copy of your data."),
  "erasure.read": t("Saw what deleting your data would remove."),
  "erasure.change": t("Dealt with your deletion request."),
})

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
        <StatusTag tone="neutral" label={roles()[day.role]} />
      </View>
      {day.issuedBy ? (
        <AppText look="secondary" tone="muted">
          {t("Used a key or link made by {{name}}.", { name: day.issuedBy })}
        </AppText>
      ) : null}
      {day.actions.map((action) => (
        <AppText key={action} look="secondary">
          {sentences()[action]}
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
        {log.data && days.length === 0 && <Row title={t("Nothing has been recorded.")} />}
        {days.map((day) => (
          <AccessRow key={day.id} day={day} />
        ))}
      </RowGroup>
      {log.data && <SavedCopyLine query={log} />}
      {log.hasNextPage && (
        <ActionButton
          label={t("Show older")}
          weight="quiet"
          busyLabel={log.isFetchingNextPage && t("Loading…")}
          onPress={() => void log.fetchNextPage()}
        />
      )}
    </View>
  )
}
