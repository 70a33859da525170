import { inflateSync } from "node:zlib"
import { type Ref, useEffect, useEffectEvent, useImperativeHandle } from "react"
import { View } from "react-native"
import type { PdfProps } from "react-native-pdf"
import { File } from "./file-system"
import { state } from "./state"
import { usePhoneEvent } from "./use-phone-event"

type Props = PdfProps & { source: { uri: string }; ref?: Ref<unknown> }

function countPages(bytes: Uint8Array) {
  const raw = Buffer.from(bytes).toString("latin1")
  if (raw.includes("/Encrypt")) throw new Error("Password required or incorrect password.")
  const packed = Array.from(raw.matchAll(/\/ObjStm[^]*?stream\r?\n([^]*?)endstream/g), ([, data]) =>
    inflateSync(Buffer.from(data!, "latin1")).toString("latin1"),
  )
  const trees =
    [raw, ...packed].join("").match(/<<(?:(?!<<|>>)[^])*\/Type\s*\/Pages\b[^]*?>>/g) ?? []
  const count = Math.max(0, ...trees.map((tree) => Number(/\/Count\s+(\d+)/.exec(tree)?.[1] ?? 0)))
  if (!raw.slice(0, 1024).includes("%PDF-") || !raw.slice(-1024).includes("%%EOF") || count === 0)
    throw new Error("Load pdf failed.")
  return count
}

function show(pdf: typeof state.openPdf) {
  state.openPdf = pdf
}

/** Reads the real file. It has no scroll-end event, and short last pages never become current. */
export default function Pdf({ ref, source, trustAllCerts = true, singlePage, ...events }: Props) {
  if (trustAllCerts || !source.uri.startsWith("file://")) {
    throw new Error("The PDF view must be given a local file, with trustAllCerts off.")
  }

  function scrollTo(wanted: number) {
    const pdf = state.openPdf
    if (!pdf) return
    const page = Math.max(1, Math.min(wanted, pdf.pageCount - state.shortLastPages))
    if (page === pdf.page) return
    show({ ...pdf, page })
    events.onPageChanged?.(page, pdf.pageCount)
  }
  useImperativeHandle(ref, () => ({
    setPage: (page: number) => void Promise.resolve().then(() => scrollTo(page)),
  }))
  usePhoneEvent("pdf-scroll", scrollTo)

  const load = useEffectEvent((uri: string) =>
    new File(uri)
      .bytes()
      .then(countPages)
      .then(
        (pageCount) => {
          if (!singlePage) show({ uri, pageCount, page: 1 })
          events.onLoadComplete?.(pageCount, uri, { width: 595, height: 842 })
        },
        (error) => events.onError?.(error),
      ),
  )
  useEffect(() => {
    void load(source.uri)
    return singlePage ? undefined : () => show(null)
  }, [source.uri, singlePage])
  return <View testID="pdf" />
}
