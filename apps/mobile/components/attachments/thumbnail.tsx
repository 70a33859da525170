import type { FileType } from "@cwc/domain"
import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { Image, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { RoundButton } from "@/components/ui/round-button"
import { files } from "@/services/device/files"

interface ThumbnailProps {
  label: string
  type: FileType
  /** Its name in `files`. A new picture needs a new name. */
  fileName: string
  onRemove?: () => void
}

/** A file on this phone: a small picture of it, its name and a way to remove it. */
export function Thumbnail({ label, type, fileName, onRemove }: ThumbnailProps): ReactElement {
  const isPdf = type === "application/pdf"
  const { data: uri } = useQuery({
    queryKey: ["thumbnail", fileName],
    queryFn: () => files.uri(fileName),
    enabled: !isPdf,
    staleTime: "static",
    gcTime: 0,
  })
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-divider bg-card p-2">
      <View className="size-16 items-center justify-center overflow-hidden rounded-lg bg-muted">
        {uri ? (
          <Image source={{ uri }} alt="" aria-hidden resizeMethod="resize" className="size-16" />
        ) : (
          <Glyph name={isPdf ? "file-text" : "image"} size={28} tone="muted" />
        )}
      </View>
      <AppText look="secondary" className="min-w-0 flex-1 font-medium">
        {label}
      </AppText>
      {onRemove && <RoundButton label={`Remove ${label}`} glyph="x" onPress={onRemove} />}
    </View>
  )
}
