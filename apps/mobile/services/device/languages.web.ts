import { LANGUAGE_FILES } from "@cwc/domain"
import type * as Phone from "./languages"

export const phoneLanguages: typeof Phone.phoneLanguages = () => navigator.languages

export const declareLanguage: typeof Phone.declareLanguage = (language) => {
  document.documentElement.lang = LANGUAGE_FILES[language].tag
}
