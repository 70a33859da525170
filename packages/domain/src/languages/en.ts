import { enGB as dateLocale } from "date-fns/locale/en-GB"
import type { LanguageFile } from "../language-file"

/** The English is in the source, so only its plurals are here. */
export const en: LanguageFile = {
  name: "English",
  englishName: "English",
  tag: "en-GB",
  dateLocale,
  phrases: {
    "Deleted after {{count}} days.": {
      one: "Deleted after {{count}} day.",
      other: "Deleted after {{count}} days.",
    },
    "Deleted after {{count}} years.": {
      one: "Deleted after {{count}} year.",
      other: "Deleted after {{count}} years.",
    },
    "Too many tries. Try again in {{count}} minutes.": {
      one: "Too many tries. Try again in {{count}} minute.",
      other: "Too many tries. Try again in {{count}} minutes.",
    },
    "{{count}} draft claims": {
      one: "{{count}} draft claim",
      other: "{{count}} draft claims",
    },
    "{{count}} drafts can't be read": {
      one: "{{count}} draft can't be read",
      other: "{{count}} drafts can't be read",
    },
    "{{count}} hours": {
      one: "{{count}} hour",
      other: "{{count}} hours",
    },
    "{{count}} not accepted": {
      one: "{{count}} not accepted",
      other: "{{count}} not accepted",
    },
    "{{count}} pay periods": {
      one: "{{count}} pay period",
      other: "{{count}} pay periods",
    },
    "{{count}} pending documents": {
      one: "{{count}} pending document",
      other: "{{count}} pending documents",
    },
    "{{count}} queued actions": {
      one: "{{count}} queued action",
      other: "{{count}} queued actions",
    },
    "{{count}} receipts": {
      one: "{{count}} receipt",
      other: "{{count}} receipts",
    },
    "{{count}} saved actions can't be read": {
      one: "{{count}} saved action can't be read",
      other: "{{count}} saved actions can't be read",
    },
    "{{count}} unreadable": {
      one: "{{count}} unreadable",
      other: "{{count}} unreadable",
    },
  },
}
