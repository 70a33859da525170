import type { ReactElement } from "react"
import { View } from "react-native"
import Pdf from "react-native-pdf"
import type { PdfPreviewProps } from "./pdf-view-types"

const FILL = { flex: 1, alignSelf: "stretch" } as const

/** A PDF's first page. Drawing it is also the only way that a phone can tell whether it opens. */
export function PdfPreview({ uri, onFault }: PdfPreviewProps): ReactElement {
  return (
    <Pdf
      singlePage
      source={{ uri }}
      style={FILL}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      onError={(error) =>
        onFault(error instanceof Error && /password/i.test(error.message) ? "locked" : "damaged")
      }
    />
  )
}
