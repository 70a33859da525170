import type { FileType } from "@cwc/domain"
import type { ReactElement } from "react"
import { Image, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { RoundButton } from "@/components/ui/round-button"
import { useFileUri } from "@/hooks/use-file-uri"

interface ThumbnailProps {
  label: string
  type: FileType
  /** Its name in `files`. A new picture needs a new name. */
  fileName: string
  onRemove: () => void
}

function Picture(file: Pick<ThumbnailProps, "fileName" | "type">): ReactElement {
  const { data: uri } = useFileUri(file)
  if (!uri) return <Glyph name="image" size={28} tone="muted" />
  return <Image source={{ uri }} alt="" aria-hidden resizeMethod="resize" className="size-16" />
}

/** A file on this phone: a small picture of it, its name and a way to remove it. */
export function Thumbnail({ label, type, fileName, onRemove }: ThumbnailProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-divider bg-card p-2">
      <View className="size-16 items-center justify-center overflow-hidden rounded-lg bg-muted">
        {type === "application/pdf" ? (
          <Glyph name="file-text" size={28} tone="muted" />
        ) : (
          <Picture fileName={fileName} type={type} />
        )}
      </View>
      <AppText look="secondary" className="min-w-0 flex-1 font-medium">
        {label}
      </AppText>
      <RoundButton label={`Remove ${label}`} glyph="x" onPress={onRemove} />
    </View>
  )
}
