import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { files } from "@/services/device/files"
import type { AnyFile } from "@/services/records/downloads"
import { useAccount } from "./use-account"

/** The phone's copy of a file, downloaded first if it has none. */
export function useFileUri(file: AnyFile): UseQueryResult<string> {
  const { downloads } = useAccount()
  return useQuery({
    queryKey: ["file", file],
    queryFn: () => downloads.fetch(file).then(files.uri),
    staleTime: "static",
    gcTime: 0,
  })
}
