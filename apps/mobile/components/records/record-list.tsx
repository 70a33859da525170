import type { ComponentProps, ReactElement } from "react"
import { RefreshControl, SectionList, View } from "react-native"
import { ActionButton } from "@/components/ui/action-button"
import { FullState } from "@/components/ui/full-state"
import { LoadingRows } from "@/components/ui/loading-rows"
import { Notice } from "@/components/ui/notice"
import { GroupCaption, RowRule } from "@/components/ui/row"
import type { OlderPages } from "@/hooks/use-history"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { t } from "@/lib/words"
import { type Loading, NotLoaded, SavedCopyLine } from "./load-states"

export interface RecordSection<Item> {
  title?: string
  data: readonly Item[]
}

interface RecordListProps<Item> {
  /** The request behind the list: `useRecords(name)`, or the `query` of `useHistory(name)`. */
  query: Loading
  /** Empty ones are left out. Rows from the queue show even before the request has an answer. */
  sections: readonly RecordSection<Item>[]
  renderRow: (item: Item) => ReactElement
  empty: ComponentProps<typeof FullState>
  older?: OlderPages | null
  /** Scrolls with the list. */
  header?: ReactElement | null
}

function ShowOlder({ older }: { older: OlderPages }): ReactElement {
  return (
    <View className="gap-2 px-4 pt-2">
      {older.error && <Notice tone="warning" title={older.error} />}
      <ActionButton
        label={t("Show older")}
        weight="secondary"
        busyLabel={older.busy && t("Loading…")}
        onPress={older.show}
      />
    </View>
  )
}

/** Every long list, with its loading, empty, error and offline states. It fills its Page. */
export function RecordList<Item extends { id: string }>(
  props: RecordListProps<Item>,
): ReactElement {
  const { query, renderRow, empty, older, header } = props
  const pull = usePullToRefresh()
  const sections = props.sections
    .filter(({ data }) => data.length > 0)
    .map((section) => ({ ...section, key: section.title }))
  const hasRows = sections.length > 0
  const whenEmpty = (
    <View className="grow px-4">
      <FullState {...empty} />
    </View>
  )

  return (
    <SectionList<Item, RecordSection<Item>>
      tabIndex={0}
      sections={sections}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      renderSectionHeader={({ section: { title } }) =>
        title ? (
          <View className="pt-4 pb-1">
            <GroupCaption>{title}</GroupCaption>
          </View>
        ) : null
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      ItemSeparatorComponent={RowRule}
      ListHeaderComponent={
        <>
          {header}
          {(hasRows || query.data !== undefined) && <SavedCopyLine query={query} />}
        </>
      }
      ListEmptyComponent={query.data ? whenEmpty : <NotLoaded query={query} />}
      ListFooterComponent={
        <>
          {hasRows && !query.data && !query.error && <LoadingRows count={2} />}
          {older && <ShowOlder older={older} />}
        </>
      }
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
    />
  )
}
