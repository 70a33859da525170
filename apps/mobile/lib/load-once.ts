/** Shares one successful load between all callers. A failed one is tried again on the next call. */
export function loadOnce<T>(load: (attempt: number) => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined
  let attempts = 0
  return () => {
    loading ??= load(++attempts).catch((error: unknown) => {
      loading = undefined
      throw error
    })
    return loading
  }
}
