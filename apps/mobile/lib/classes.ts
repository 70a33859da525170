import { type ClassValue, clsx } from "clsx"
import { twMerge } from "tailwind-merge"

/** Joins class names; where two set the same thing, the later one wins. */
export function classes(...names: ClassValue[]): string {
  return twMerge(clsx(names))
}
