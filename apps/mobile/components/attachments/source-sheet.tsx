import type { ReactElement } from "react"
import { Notice } from "@/components/ui/notice"
import { Row, RowGroup } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { useTask } from "@/hooks/use-task"
import { pickPdfs, pickPhotos, type Selection, takePhoto } from "@/services/device/pickers"

interface SourceSheetProps {
  title: string
  /** How many photos may be chosen at once. */
  limit: number
  allowPdf?: boolean
  /** Awaited before a picker opens, since Android may kill the app behind it. */
  beforePick?: () => Promise<void>
  /** Given at least one file. If it fails, the sheet stays open and shows why. */
  onPicked: (selection: Selection) => void | Promise<void>
  onClose: () => void
}

/** Stays open beneath the picker: iOS can't present one while a Modal is closing. */
export function SourceSheet(props: SourceSheetProps): ReactElement {
  const { title, limit, allowPdf, beforePick, onPicked, onClose } = props
  const picking = useTask()

  const pickWith = (pick: () => Promise<Selection>) => (): void =>
    picking.run(async () => {
      await beforePick?.()
      const selection = await pick()
      if (selection.picked.length === 0) return
      await onPicked(selection)
      onClose()
    })

  return (
    <Sheet title={title} onClose={onClose}>
      {picking.error && <Notice tone="danger" title={picking.error} />}
      {picking.busy && <Notice tone="neutral" glyph="loader" title="Adding…" />}
      <RowGroup>
        <Row glyph="camera" title="Take a photo" onPress={pickWith(takePhoto)} />
        <Row glyph="image" title="Choose from photos" onPress={pickWith(() => pickPhotos(limit))} />
        {allowPdf && <Row glyph="file-text" title="Choose a PDF" onPress={pickWith(pickPdfs)} />}
      </RowGroup>
    </Sheet>
  )
}
