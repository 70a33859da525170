import { useQuery } from "@tanstack/react-query"
import { type ReactElement, type ReactNode, useCallback } from "react"
import { sendRequest } from "../api/client"
import { saveFile } from "../api/files"
import { TaskButton } from "./buttons"
import { Loaded } from "./loaded"

export function Picture({ url, alt }: { url: string; alt: string }): ReactElement {
  const picture = useQuery({
    queryKey: [url],
    queryFn: async () => (await sendRequest(new Request(url))).blob(),
    staleTime: "static",
  })
  const { data } = picture
  const show = useCallback(
    (image: HTMLImageElement) => {
      if (!data) return
      const source = URL.createObjectURL(data)
      image.src = source
      return () => URL.revokeObjectURL(source)
    },
    [data],
  )
  return (
    <Loaded query={picture}>
      {() => (
        <img
          ref={show}
          alt={alt}
          className="max-h-[70vh] max-w-full self-start rounded-card border border-divider bg-paper object-contain"
        />
      )}
    </Loaded>
  )
}

export function PdfButton({
  url,
  name,
  children,
}: {
  url: string
  name: string
  children: ReactNode
}): ReactElement {
  return <TaskButton run={() => saveFile(url, `${name}.pdf`)}>{children}</TaskButton>
}
