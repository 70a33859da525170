import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { files } from "@/services/device/files"
import type { ServerFile } from "@/services/records/downloads"
import { useAccount } from "./use-account"

/** The phone's copy of a file, downloaded first if it has none. */
export function useServerFile(file: ServerFile): UseQueryResult<{ name: string; uri: string }> {
  const { downloads } = useAccount()
  return useQuery({
    queryKey: ["file", file.url],
    async queryFn() {
      const name = await downloads.fetch(file)
      return { name, uri: await files.uri(name) }
    },
    staleTime: "static",
    gcTime: 0,
  })
}
