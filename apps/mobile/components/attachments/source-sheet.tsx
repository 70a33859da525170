import { type ReactElement, useRef, useState } from "react"
import { ActionButton } from "@/components/ui/action-button"
import { Notice } from "@/components/ui/notice"
import { Row, RowGroup } from "@/components/ui/row"
import { Sheet } from "@/components/ui/sheet"
import { useTask } from "@/hooks/use-task"
import { t } from "@/lib/words"
import { requestCamera } from "@/services/device/camera-permission"
import { pickPdfs, pickPhotos, readPhoto, type Selection } from "@/services/device/pickers"
import { PhotoTaker } from "./photo-taker"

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

/**
 * Stays open beneath the picker, since iOS can't present one while a Modal is closing, and until
 * the files are in the form, so that it can't be sent without them.
 */
export function SourceSheet(props: SourceSheetProps): ReactElement {
  const { title, limit, allowPdf, beforePick, onPicked, onClose } = props
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const [triedToClose, setTriedToClose] = useState(false)
  const isStopped = useRef(false)
  const picking = useTask()

  const pickWith = (pick: () => Promise<Selection>): void =>
    picking.run(async () => {
      setTriedToClose(false)
      await beforePick?.()
      const selection = await pick()
      if (selection.picked.length === 0 || isStopped.current) return
      await onPicked(selection)
      onClose()
    })

  async function openCamera(): Promise<void> {
    if ((await requestCamera()) !== "granted") {
      throw new Error(t("The camera isn't allowed. Turn it on for this app in Settings."))
    }
    setIsCameraOpen(true)
  }

  function stop(): void {
    isStopped.current = true
    onClose()
  }

  const progress = triedToClose ? (
    <Notice
      tone="warning"
      title={t("Still adding")}
      detail={t("If you stop now, what you chose won't be added.")}
    >
      <ActionButton label={t("Stop adding")} weight="secondary" onPress={stop} />
    </Notice>
  ) : (
    <Notice tone="neutral" glyph="loader" title={t("Adding…")} />
  )
  return (
    <Sheet title={title} onClose={() => (picking.busy ? setTriedToClose(true) : onClose())}>
      {picking.error && <Notice tone="danger" title={picking.error} />}
      {picking.busy && progress}
      {isCameraOpen ? (
        <PhotoTaker
          isAdding={picking.busy}
          onUse={(uri) =>
            pickWith(async () => ({ picked: [await readPhoto({ uri })], leftOut: null }))
          }
        />
      ) : (
        <RowGroup>
          <Row glyph="camera" title={t("Take a photo")} onPress={() => picking.run(openCamera)} />
          <Row
            glyph="image"
            title={t("Choose from photos")}
            onPress={() => pickWith(() => pickPhotos(limit))}
          />
          {allowPdf && (
            <Row glyph="file-text" title={t("Choose a PDF")} onPress={() => pickWith(pickPdfs)} />
          )}
        </RowGroup>
      )}
    </Sheet>
  )
}
