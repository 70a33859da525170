import { lineSchema } from "@cwc/domain"
import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import * as z from "zod"

export const searchSchema = z
  .union([z.string().regex(/^\s*$/), lineSchema("the search", 120)])
  .optional()

/** Drops case, accents and apostrophes, so that "lukasz obrien" finds Łukasz O’Brien. */
function folded(text: SQLWrapper): SQL {
  const unaccented = sql`regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f]', '', 'g')`
  return sql`lower(translate(${unaccented}, 'ŁłØøĐđ,''’', 'LlOoDd '))`
}

export function hasEveryWord(fields: SQLWrapper[], search: string): SQL {
  const text = folded(sql.join(fields, sql` || ' ' || `))
  const words = sql`unnest(string_to_array(${folded(sql`${search.trim()}::text`)}, ' '))`
  return sql`not exists (select from ${words} as word where strpos(${text}, word) = 0)`
}
