import { formatDate } from "@/lib/words"

/** A YYYY-MM-DD date as a date field shows it. */
export function asTypedDate(date: string): string {
  return formatDate(date, "dd/MM/yyyy")
}
