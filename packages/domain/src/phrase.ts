export type Values = Record<string, string | number>

/** Says an English phrase in some language, with each {{name}} filled in. `count` picks the plural. */
export type Translate = (english: string, values?: Values) => string

/** Marks English that a worker will read, where their language isn't known yet. It stays English. */
/* @__NO_SIDE_EFFECTS__ */
export function phrase(english: string, values: Values = {}): string {
  return english.replace(/\{\{(\w+)\}\}/g, (_slot, name: string) => String(values[name]))
}
