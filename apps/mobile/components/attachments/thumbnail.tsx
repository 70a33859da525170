import type { ReactElement } from "react"
import { Image, View } from "react-native"
import { PdfPreview } from "@/components/device/pdf-preview"
import type { PdfFault } from "@/components/device/pdf-view-types"
import { AppText } from "@/components/ui/app-text"
import { Glyph } from "@/components/ui/glyph"
import { RoundButton } from "@/components/ui/round-button"
import { useFileUri } from "@/hooks/use-file-uri"
import { t } from "@/lib/words"
import type { AnyFile } from "@/services/records/downloads"

interface ThumbnailProps {
  label: string
  /** A new picture needs a new name. */
  file: AnyFile
  onRemove: () => void
  onPdfFault?: (fault: PdfFault) => void
}

function Picture({ file, onPdfFault }: Omit<ThumbnailProps, "label" | "onRemove">): ReactElement {
  const { data: uri } = useFileUri(file)
  const isPdf = file.type === "application/pdf"
  if (!uri) return <Glyph name={isPdf ? "file-text" : "image"} size={28} tone="muted" />
  if (isPdf) return <PdfPreview uri={uri} onFault={(fault) => onPdfFault?.(fault)} />
  return <Image source={{ uri }} alt="" resizeMethod="resize" className="size-16 bg-paper" />
}

/** An attached file: a small picture of it, its name and a way to remove it. */
export function Thumbnail({ label, onRemove, ...picture }: ThumbnailProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-divider bg-card p-2">
      <View
        aria-hidden
        className="pointer-events-none size-16 items-center justify-center overflow-hidden rounded-lg border border-divider bg-muted"
      >
        <Picture {...picture} />
      </View>
      <AppText look="secondary" className="min-w-0 flex-1 font-medium">
        {label}
      </AppText>
      <RoundButton label={t("Remove {{label}}", { label })} glyph="x" onPress={onRemove} />
    </View>
  )
}
