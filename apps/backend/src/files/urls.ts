const PREFIX = "/files/"

export function fileUrl(id: string): string {
  return PREFIX + id
}

/** For a url that `fileUrlSchema` has passed. */
export function fileIdIn(url: string): string {
  return url.slice(PREFIX.length)
}
