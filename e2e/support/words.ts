import { firstSpoken, type Language, translatorFor, type Values } from "@cwc/domain"
import type { BrowserContext, Page } from "@playwright/test"

const languages = new WeakMap<BrowserContext, Language | undefined>()

export const noteLocale = (context: BrowserContext, locale: string) =>
  void languages.set(context, firstSpoken([locale]))

/** An English phrase as this page's phone shows it. Other text is left alone. */
export const say = (page: Page, english: string, values?: Values) =>
  translatorFor(languages.get(page.context()) ?? "en").t(english, values)

/** The same, with anything in place of its values. */
export const like = (page: Page, english: string) =>
  new RegExp(
    say(page, english)
      .replace(/[.?()+]/g, "\\$&")
      .replace(/\{\{\w+\}\}/g, ".+"),
  )
