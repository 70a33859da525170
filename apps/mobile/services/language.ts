import { firstSpoken, type Language } from "@cwc/domain"
import { languageInUse } from "@/lib/words"
import { keyValue } from "@/services/device/key-value"
import { declareLanguage, phoneLanguages } from "@/services/device/languages"

const CHOICE_KEY = "language"

const phoneLanguage = (): Language => firstSpoken(phoneLanguages()) ?? "en"

function speak(language: Language): void {
  declareLanguage?.(language)
  languageInUse.setState(language)
}

export async function restoreLanguage(): Promise<void> {
  const chosen = await keyValue.get(CHOICE_KEY).catch(() => null)
  speak(firstSpoken([chosen ?? ""]) ?? phoneLanguage())
}

/** Choosing the phone's own language goes back to following the phone. */
export function chooseLanguage(language: Language): void {
  speak(language)
  const saving =
    language === phoneLanguage() ? keyValue.remove(CHOICE_KEY) : keyValue.set(CHOICE_KEY, language)
  // On a full disk the choice still lasts until the app closes.
  saving.catch(() => {})
}
