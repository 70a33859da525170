declare module "pg/lib/utils.js" {
  const utils: {
    /** A parameter as PostgreSQL's protocol carries it. */
    prepareValue(value: unknown): string | Buffer | null
  }
  export default utils
}
