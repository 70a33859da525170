import { type ReactElement, useState } from "react"
import { Pressable } from "react-native"
import { useStore } from "zustand"
import { StatusTag, type StatusTagProps } from "@/components/ui/status-tag"
import { useAccount } from "@/hooks/use-account"
import { useNow } from "@/hooks/use-now"
import { useActions } from "@/hooks/use-queue"
import { t } from "@/lib/words"
import { isRecent } from "@/services/attendance/visit"
import { SyncSheet } from "./sync-sheet"

export function SyncPill({ heardAt }: { heardAt: number }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const now = useNow()
  const actions = useActions()
  const unreadable = useStore(useAccount().queue.state, (state) => state.unreadableCount)
  const refused = actions.filter((action) => action.refused).length
  const queued = actions.length - refused

  const tags: StatusTagProps[] = []
  if (queued > 0)
    tags.push({
      label: t("{{count}} queued actions", { count: queued }),
      tone: "warning",
      glyph: "upload-cloud",
    })
  if (refused > 0)
    tags.push({
      label: t("{{count}} not accepted", { count: refused }),
      tone: "danger",
      glyph: "alert-octagon",
    })
  if (unreadable > 0)
    tags.push({
      label: t("{{count}} unreadable", { count: unreadable }),
      tone: "danger",
      glyph: "help-circle",
    })
  if (tags.length === 0)
    tags.push({
      label: t("All synced"),
      tone: isRecent(heardAt, now) ? "success" : "neutral",
      glyph: "check",
    })

  return (
    <>
      <Pressable
        role="button"
        aria-live="polite"
        accessibilityHint={t("Shows what is waiting to be sent")}
        onPress={() => setIsOpen(true)}
        className="min-h-12 max-w-full flex-row flex-wrap content-center justify-center gap-2 self-center active:opacity-60"
      >
        {tags.map((tag) => (
          <StatusTag key={tag.glyph} {...tag} />
        ))}
      </Pressable>
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  )
}
