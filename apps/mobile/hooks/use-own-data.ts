import {
  type AccessLogLine,
  accessLogLineSchema,
  type Page,
  pageSchema,
  type Phone,
  phoneSchema,
  type Retention,
  retentionSchema,
} from "@cwc/domain"
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useAccount } from "./use-account"

// None of these is needed at the gate, so none is kept on the phone.

const LOG_LINES_PER_PAGE = 20
const phonesSchema = pageSchema(phoneSchema)

export function useAccessLog(): UseInfiniteQueryResult<InfiniteData<Page<AccessLogLine>>> {
  const { api } = useAccount()
  return useInfiniteQuery({
    queryKey: ["accessLog"],
    queryFn: ({ pageParam, signal }) =>
      api.get(
        `/me/access-log?limit=${LOG_LINES_PER_PAGE}&cursor=${pageParam}`,
        pageSchema(accessLogLineSchema),
        signal,
      ),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  })
}

export function useRetention(): UseQueryResult<Retention> {
  const { api } = useAccount()
  return useQuery({
    queryKey: ["retention"],
    queryFn: ({ signal }) => api.get("/me/retention", retentionSchema, signal),
  })
}

interface Phones {
  query: UseQueryResult<Page<Phone>>
  signOut(id: string): Promise<void>
}

export function usePhones(): Phones {
  const { api, records } = useAccount()
  const queryKey = ["phones"]
  return {
    query: useQuery({
      queryKey,
      queryFn: ({ signal }) => api.get("/me/phones", phonesSchema, signal),
    }),
    // Not queued: the worker must know that a lost phone really has been signed out.
    async signOut(id) {
      records.client.setQueryData(
        queryKey,
        await api.post(`/me/phones/${id}/sign-out`, {}, phonesSchema),
      )
    },
  }
}
