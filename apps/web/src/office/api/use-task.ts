import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query"
import { confirmDone } from "../ui/confirmations"

interface Task<Input, Result> {
  run: (input: Input) => Promise<Result>
  /** What to say when it has worked. */
  done?: string | ((result: Result) => string)
}

/** Does something for the user, then reads all that is on screen again. */
export function useTask<Input, Result>({
  run,
  done,
}: Task<Input, Result>): UseMutationResult<Result, Error, Input> {
  const cache = useQueryClient()
  return useMutation({
    mutationFn: run,
    onSuccess(result) {
      if (done) confirmDone(typeof done === "string" ? done : done(result))
      // A page that is opened later must not show, even briefly, what has just been changed.
      cache.removeQueries({ predicate: (query) => query.getObserversCount() === 0 })
      void cache.invalidateQueries()
    },
  })
}
