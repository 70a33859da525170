/** An answer that is not JSON: a file, a page, a script or a spreadsheet. */
export class Download {
  readonly type: string
  readonly content: string | Buffer | NodeJS.ReadableStream
  readonly headers: Record<string, string>

  constructor(type: string, content: Download["content"], headers: Record<string, string> = {}) {
    this.type = type
    this.content = content
    this.headers = headers
  }
}
