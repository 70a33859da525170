import { MINUTE_MS } from "@cwc/domain"
import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { AppText } from "@/components/ui/app-text"
import { FullState } from "@/components/ui/full-state"
import { Glyph } from "@/components/ui/glyph"
import { LoadingRows } from "@/components/ui/loading-rows"
import { Row } from "@/components/ui/row"
import { useNow } from "@/hooks/use-now"
import { messageOf, t, whenItWas } from "@/lib/words"
import { ApiFailure } from "@/services/api/failure"

export type Loading = Pick<UseQueryResult, "data" | "error" | "dataUpdatedAt" | "refetch">

const isOffline = (error: Error): boolean =>
  error instanceof ApiFailure && error.kind === "no-connection"

/** Stands in for records that the phone has never had: a skeleton, or why they didn't come. */
export function NotLoaded({ query }: { query: Loading }): ReactElement {
  const { error, refetch } = query
  if (!error) return <LoadingRows />
  const state = isOffline(error)
    ? ({
        glyph: "cloud-off",
        tone: "warning",
        title: t("No connection"),
        sentence: t("This isn't on your phone yet. It will load when you have signal."),
      } as const)
    : ({
        glyph: "alert-octagon",
        tone: "danger",
        title: t("This didn't load"),
        sentence: messageOf(error),
      } as const)
  return (
    <View className="grow px-4">
      <FullState {...state}>
        <ActionButton label={t("Try again")} weight="secondary" onPress={() => void refetch()} />
      </FullState>
    </View>
  )
}

function savedCopyWords(error: Error, when: string | null): string {
  if (isOffline(error))
    return when
      ? t("No connection, last updated {{when}}.", { when })
      : t("No connection, showing only what is on this phone.")
  return when
    ? t("Couldn't refresh, last updated {{when}}.", { when })
    : t("Couldn't refresh, showing only what is on this phone.")
}

interface SavedCopyLineProps {
  query: Loading
  /** What still works. */
  reassurance?: string
}

/** Says so, quietly, when a refresh failed and what is on screen may be out of date. */
export function SavedCopyLine({ query, reassurance }: SavedCopyLineProps): ReactElement | null {
  const { data, error, dataUpdatedAt } = query
  const now = useNow(MINUTE_MS)
  if (!error) return null

  return (
    <View role="status" className="flex-row items-center gap-2 px-4 py-1">
      <Glyph name="cloud-off" size={16} tone="muted" />
      <View className="flex-1">
        <AppText look="secondary" tone="muted">
          {savedCopyWords(error, data ? whenItWas(dataUpdatedAt, now) : null)}
        </AppText>
        {reassurance ? (
          <AppText look="secondary" className="font-medium">
            {reassurance}
          </AppText>
        ) : null}
      </View>
    </View>
  )
}

/** The same as NotLoaded, for one group of rows on a longer page. */
export function NotLoadedRow({ query: { error, refetch } }: { query: Loading }): ReactElement {
  if (!error) return <LoadingRows count={1} />
  return (
    <Row
      glyph={isOffline(error) ? "cloud-off" : "alert-octagon"}
      title={t("Not loaded. Try again")}
      detail={messageOf(error)}
      onPress={() => void refetch()}
    />
  )
}
